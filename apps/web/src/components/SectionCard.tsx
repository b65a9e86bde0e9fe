import { Anchor, Card, Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  title: string;
  more?: { to: string; label: string };
  children: ReactNode;
}

export function SectionCard({ title, more, children }: Props) {
  return (
    <Card component="section" aria-label={title}>
      <Stack gap="sm">
        <Group justify="space-between" align="baseline" gap="xs">
          <Title order={2}>{title}</Title>
          {more && (
            <Anchor component={Link} to={more.to} size="sm" fw={600}>
              {more.label}
            </Anchor>
          )}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}
