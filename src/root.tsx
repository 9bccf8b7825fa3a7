import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { loadFonts } from '@/components/shell/fonts';
import { Providers } from '@/components/shell/providers';
import type { Services } from '@/services';
import './global.css';

// The import mode follows `asyncRoutes` in app.config.ts: lazy in a browser, all at once on a phone.
const routes = require.context('./app', true, /\.tsx$/, process.env.EXPO_ROUTER_IMPORT_MODE as 'sync' | 'lazy');

loadFonts();

/** `children` float over every screen. */
export function Root({ services, children }: { services: Services; children?: ReactNode }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
      {children}
    </Providers>
  );
}
