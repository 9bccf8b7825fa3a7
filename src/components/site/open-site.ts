import { router } from 'expo-router';

export const SITE_TABS = ['info', 'accessibility', 'media', 'route'] as const;
export type SiteTab = (typeof SITE_TABS)[number];

export function openSite(id: string, tab?: SiteTab): void {
  router.navigate({ pathname: '/site/[id]', params: tab ? { id, tab } : { id } });
}
