import type { SessionStatus } from '@progress/domain';
import { useText } from '@/i18n/useText';
import type { Tone } from '@/theme/tokens';
import type { IconName } from './Icon';
import { StatusPill } from './StatusPill';

export const STATUS_LOOKS: Record<SessionStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'edit-3' },
  ready: { tone: 'warning', icon: 'upload-cloud' },
  sending: { tone: 'info', icon: 'loader' },
  sent: { tone: 'info', icon: 'send' },
  approved: { tone: 'success', icon: 'check-circle' },
  rejected: { tone: 'danger', icon: 'x-circle' },
};

export function SessionStatusPill({ status }: { status: SessionStatus }) {
  const t = useText();
  return <StatusPill label={t(`common.status.${status}`)} {...STATUS_LOOKS[status]} />;
}
