/** In step with `scheme` in app.config.ts. A path's own slash completes it. */
export const APP_ADDRESS = 'jeongnang:/';

export const sitePath = (id: string) => `/site/${encodeURIComponent(id)}`;

/** Opens Saved with an offer to add these sites and plan for that day. */
export const planPath = (ids: readonly string[], day: string) =>
  `/saved?plan=${ids.map(encodeURIComponent).join(',')}&day=${day}`;

export const planIds = (plan: string | string[]) => [...new Set(String(plan).split(',').filter(Boolean))];
