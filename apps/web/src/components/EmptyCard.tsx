import { Card, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Icon } from 'react-feather';

interface Props {
  icon: Icon;
  title: string;
  hint?: string;
  /** 1 where the card is the whole page. */
  order?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyCard({ icon: Glyph, title, hint, order = 2, children }: Props) {
  return (
    <Card py={48}>
      <Stack align="center" gap="xs" ta="center">
        <ThemeIcon color="indigo" variant="light" size={56} radius="xl">
          <Glyph aria-hidden />
        </ThemeIcon>
        <Title order={order} size="h2">
          {title}
        </Title>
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
