import { Group, Text } from '@mantine/core';
import { useText } from '../i18n';

export function Brand() {
  const t = useText();
  return (
    <Group gap="xs" wrap="nowrap">
      <img src="/mark.svg" alt="" width={32} height={32} />
      <Text fw={700}>{t('common.product')}</Text>
    </Group>
  );
}
