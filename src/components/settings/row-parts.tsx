import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

export function RowNote({ children }: { children: ReactNode }) {
  return (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  );
}

export function RowButton(props: ComponentProps<typeof Button>) {
  return <Button kind="tinted" style={{ alignSelf: 'flex-start', marginTop: 6 }} {...props} />;
}

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="small" tone="muted" paddingHorizontal={4}>
      {children}
    </Text>
  );
}
