import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="label" color="muted" level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
