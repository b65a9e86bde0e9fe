import type { SessionStatus } from '@progress/domain';
import { View } from 'react-native';
import { FigureRow } from '@/components/shared/FigureRow';
import { SectionCard } from '@/components/shared/SectionCard';
import { STATUS_LOOKS } from '@/components/shared/SessionStatusPill';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { WorkTotals } from '@/repositories/workTotalsRepository';

const ROWS = [
  { total: 'unsent', status: 'ready', ...STATUS_LOOKS.ready },
  { total: 'sent', status: null, icon: 'send', tone: 'neutral' },
  { total: 'awaiting', status: 'sent', icon: 'clock', tone: 'info' },
  { total: 'approved', status: 'approved', ...STATUS_LOOKS.approved },
  { total: 'rejected', status: 'rejected', ...STATUS_LOOKS.rejected },
] as const;

interface Props {
  totals: WorkTotals;
  currency: string;
  onOpen: (status: SessionStatus | null) => void;
}

export function WorkCard({ totals, currency, onOpen }: Props) {
  const t = useText();
  const format = useFormat();
  return (
    <SectionCard title={t('project.work.title')}>
      <View>
        {ROWS.filter(({ total }) => total !== 'unsent' || totals.unsent.sessions > 0).map(
          ({ total, status, ...look }) => (
            <FigureRow
              key={total}
              {...look}
              title={t(`project.work.${total}`)}
              detail={t('project.work.sessions', { count: totals[total].sessions })}
              figure={format.money(totals[total].amount, currency)}
              onPress={() => onOpen(status)}
            />
          ),
        )}
      </View>
    </SectionCard>
  );
}
