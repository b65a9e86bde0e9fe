import type { SessionSummary } from '@progress/api';
import { Group, Stack, Text } from '@mantine/core';
import { describeDecision } from '../../components/sessions/sessionFacts';
import { useFormat, useText } from '../../i18n';

export function SessionTimes({ session, timeZone }: { session: SessionSummary; timeZone: string }) {
  const t = useText();
  const format = useFormat();
  const moments = [
    { label: t('review.times.started'), at: session.startedAt },
    { label: t('review.times.finished'), at: session.finishedAt },
    { label: t('review.times.received'), at: session.sentAt },
    describeDecision(session, t),
  ].filter((moment) => moment !== null);
  return (
    <Stack component="dl" gap={2} m={0}>
      {moments.map(({ label, at }) => (
        <Group key={label} justify="space-between" align="baseline" gap={0} style={{ columnGap: 10 }}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="dd" size="xs">
            {format.dateTime(at, timeZone)}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}
