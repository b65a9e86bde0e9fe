import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  large?: boolean;
  children: ReactNode;
}

/** A number under its name. */
export function Figure({ label, large, children }: Props) {
  return (
    <div role="group" aria-label={label}>
      <Text c="dimmed" size="xs" aria-hidden>
        {label}
      </Text>
      <Text className={large ? 'headline' : undefined} fw={large ? undefined : 600} lh={1.3}>
        {children}
      </Text>
    </div>
  );
}
