import type { ProgressMode } from '@progress/domain';
import { StatusPill } from '@/components/shared/StatusPill';
import { useText } from '@/i18n/useText';

export function OverlapWarning({ mode }: { mode: ProgressMode }) {
  const t = useText();
  const label = mode === 'units' ? t('capture.overlap.units') : t('capture.overlap.level');
  return <StatusPill tone="warning" icon="alert-triangle" label={label} />;
}
