import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

/** A titled group of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text role="heading" aria-level={2} variant="captionStrong" color="secondary">
        {title}
      </Text>
      <Stack gap="none">{children}</Stack>
    </Stack>
  );
}
