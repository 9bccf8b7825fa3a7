import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { loadFonts } from '@/components/shell/fonts';
import { Providers } from '@/components/shell/providers';
import type { Services } from '@/services';
import { routes } from './routes';
import './global.css';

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
