import { Group, Progress, Text } from '@mantine/core';
import { useFormat, useText } from '../i18n';

/** A thin bar with its percentage. `progress` runs from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }) {
  const t = useText();
  const format = useFormat();
  return (
    <Group gap="xs" wrap="nowrap" miw="120px">
      <Progress
        flex={1}
        value={progress * 100}
        color={progress >= 1 ? 'green' : 'indigo'}
        aria-label={t('terms.progress')}
      />
      <Text size="sm" miw={48} className="figure">
        {format.percent(progress)}
      </Text>
    </Group>
  );
}
