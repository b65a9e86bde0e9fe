import { Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useText } from '../i18n';

interface Props {
  title: string;
  hint?: ReactNode;
  /** 2 inside a project, whose name is the page's first heading. */
  order?: 1 | 2;
  /** The page's actions. */
  children?: ReactNode;
}

/** Also names the browser's tab. */
export function PageHeader({ title, hint, order = 1, children }: Props) {
  const t = useText();
  useDocumentTitle(`${title} · ${t('common.product')}`);
  return (
    <Group justify="space-between" gap="sm">
      <div>
        <Title order={order}>{title}</Title>
        {hint && (
          <Text c="dimmed" size="sm" mt={2}>
            {hint}
          </Text>
        )}
      </div>
      {children && (
        <Group gap="xs" className="no-print">
          {children}
        </Group>
      )}
    </Group>
  );
}
