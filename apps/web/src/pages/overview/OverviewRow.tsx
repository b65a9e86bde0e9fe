import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './overview.module.css';

interface Props {
  to: string;
  title: string;
  details?: string;
  /** Drawn at the row's end. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function OverviewRow({ to, title, details, trailing, children }: Props) {
  return (
    <Link to={to} className={classes.row}>
      <Group justify="space-between" gap={0} style={{ columnGap: 12 }}>
        <div style={{ flex: '1 1 120px' }}>
          <Text fw={600} size="sm" lineClamp={2}>
            {title}
          </Text>
          {details && (
            <Text size="xs" c="dimmed">
              {details}
            </Text>
          )}
        </div>
        {trailing}
      </Group>
      {children}
    </Link>
  );
}
