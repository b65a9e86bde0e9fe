import { budgetProgress, isStalled, propertyState, type PropertyState } from '@progress/domain';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { STATE_LOOKS } from '@/components/properties/propertyLooks';
import type { StateFilter } from '@/components/properties/propertyRows';
import { AppText } from '@/components/shared/AppText';
import { FigureRow } from '@/components/shared/FigureRow';
import { PillButton } from '@/components/shared/PillButton';
import { SectionCard } from '@/components/shared/SectionCard';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { ProjectSummary } from '@/repositories/summaryRepository';
import { pressedLook, radii, spacing, tones } from '@/theme/tokens';

const STATES: PropertyState[] = ['notStarted', 'inProgress', 'complete'];
const STALLED_SHOWN = 3;

interface Props {
  title: string;
  standings: ProjectSummary['standings'];
  onFilter: (state: StateFilter) => void;
  onOpen: (propertyId: string) => void;
}

/** How many properties are in each state, and which have stood still the longest. */
export function StandingsCard({ title, standings, onFilter, onOpen }: Props) {
  const t = useText();
  const format = useFormat();
  const [nowMs] = useState(Date.now);
  const states = useMemo(() => standings.map(propertyState), [standings]);
  const stalled = useMemo(
    () => standings.filter((property) => isStalled(property, nowMs)),
    [standings, nowMs],
  );

  return (
    <SectionCard title={title} link={{ label: t('project.seeAll'), onPress: () => onFilter('all') }}>
      <View style={styles.tiles}>
        {STATES.map((state) => {
          const { tone } = STATE_LOOKS[state];
          const name = t(`properties.filter.${state}`);
          const count = format.quantity(states.filter((each) => each === state).length);
          return (
            <Pressable
              key={state}
              role="button"
              aria-label={`${name}, ${count}`}
              onPress={() => onFilter(state)}
              style={({ pressed }) => [
                styles.tile,
                { backgroundColor: tones[tone].fill },
                pressed && pressedLook,
              ]}
            >
              <AppText variant="figure" tone={tone} maxFontSizeMultiplier={1.1}>
                {count}
              </AppText>
              <AppText variant="caption" tone={tone} center maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {stalled.length > 0 && (
        <View>
          <AppText variant="title" tone="warning" role="heading" style={styles.stalled}>
            {t('project.stalled')}
          </AppText>
          {stalled
            .slice(0, STALLED_SHOWN)
            .map(({ id, code, lastProgressAt, executedAmount, totalBudget }) => (
              <FigureRow
                key={id}
                {...STATE_LOOKS.stalled}
                title={code}
                detail={
                  lastProgressAt
                    ? t('project.stalledSince', { date: format.date(lastProgressAt) })
                    : undefined
                }
                figure={format.percent(budgetProgress(executedAmount, totalBudget))}
                onPress={() => onOpen(id)}
              />
            ))}
          {stalled.length > STALLED_SHOWN && (
            <PillButton
              kind="quiet"
              compact
              label={t('project.seeStalled', { count: stalled.length })}
              onPress={() => onFilter('stalled')}
            />
          )}
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.lg },
  stalled: { marginVertical: spacing.xs },
});
