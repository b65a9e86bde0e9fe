import type { SessionSummary } from '@progress/api';
import { Badge } from '@mantine/core';
import { useText } from '../../i18n';

const COLOURS = { sent: 'indigo', approved: 'green', lowered: 'green', rejected: 'red', reversed: 'red' };

export function SessionStatusBadge({ session }: { session: SessionSummary }) {
  const t = useText();
  const lowered = session.status === 'approved' && session.lowered;
  const state = session.reversed ? 'reversed' : lowered ? 'lowered' : session.status;
  return (
    <Badge color={COLOURS[state]} flex="none">
      {t(`review.status.${state}`)}
    </Badge>
  );
}
