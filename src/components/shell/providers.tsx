import type { ReactNode } from 'react';
import type { Services } from '@/services';
import { ServicesContext } from '@/services/context';
import { LookProvider } from './look-provider';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <LookProvider>{children}</LookProvider>
    </ServicesContext>
  );
}
