import { Card, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Icon } from 'react-feather';

interface Props {
  icon: Icon;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyCard({ icon: Glyph, title, hint, children }: Props) {
  return (
    <Card py={48}>
      <Stack align="center" gap="xs" ta="center">
        <ThemeIcon color="indigo" variant="light" size={56} radius="xl">
          <Glyph aria-hidden />
        </ThemeIcon>
        <Title order={2}>{title}</Title>
        {hint && (
          <Text c="dimmed" maw={460}>
            {hint}
          </Text>
        )}
        {children && (
          <Group justify="center" gap="xs" mt="xs">
            {children}
          </Group>
        )}
      </Stack>
    </Card>
  );
}
