import { progressAt, stationLabel, stationM } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { EntryPhotos } from '@/components/camera/EntryPhotos';
import { OverlapWarning } from '@/components/capture/OverlapWarning';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { PillButton } from '@/components/shared/PillButton';
import { RoundButton } from '@/components/shared/RoundButton';
import type { LocalProject } from '@/db/schema';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { entryText } from '@/repositories/draftRepository';
import type { ChangedEntry, FlaggedEntry } from '@/repositories/finishRepository';
import type { WholeEntry } from '@/repositories/sessionRepository';
import { forgetInput } from '@/store/draftStore';
import { confirmRemoval } from '@/store/removalQuestions';
import { dropEntry } from '@/store/sessionActions';
import { spacing } from '@/theme/tokens';

/** A bare entry is one that Finish would leave out. */
export type ReviewRow = ChangedEntry | FlaggedEntry | { entry: WholeEntry };

export function ReviewEntryCard({ row, project }: { row: ReviewRow; project: LocalProject }) {
  const t = useText();
  const format = useFormat();
  const refusalText = useRefusalText();
  const { entry } = row;
  const change = 'kind' in row ? row : null;
  const problem = 'problem' in row ? row.problem : null;
  const station = stationM(project, entry);

  async function drop() {
    if (!problem && !(await confirmRemoval('entry'))) return;
    if ((await dropEntry(entry.id)) !== null) forgetInput(entry.budgetItemId);
  }

  const details = [
    entry.code,
    problem && entry.mode !== 'binary' && t('finish.entered', { text: entryText(entry) }),
    change && entry.mode === 'units' && `+${format.itemValue(entry, change.value)}`,
    change &&
      `${format.percent(progressAt(change.item, change.item.approvedValue))} → ${format.percent(change.progressAfter)}`,
    station !== null && stationLabel(station),
  ].filter(Boolean);

  return (
    <View role="group" aria-label={entry.description} style={styles.slot}>
      <Card>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="title" numberOfLines={3}>
              {entry.description}
            </AppText>
            {details.length > 0 && (
              <AppText variant="caption" tone="muted">
                {details.join(' · ')}
              </AppText>
            )}
            {change && (
              <AppText variant="title" tone="info">
                {format.money(change.executedAmount, project.currency)}
              </AppText>
            )}
          </View>
          {!problem && (
            <RoundButton
              icon="trash-2"
              kind="plain"
              label={t('removal.entryNamed', { item: entry.description })}
              onPress={() => void drop()}
            />
          )}
        </View>
        {change?.overlaps && <OverlapWarning mode={entry.mode} />}
        {problem && <Banner tone="danger" message={refusalText(entry, problem)} />}
        {!problem && !change && <Banner tone="warning" message={t('finish.leftOut')} />}
        {entry.note !== '' && <AppText tone="muted">{entry.note}</AppText>}
        <EntryPhotos key={entry.id} title={entry.description} fence={project} photos={entry.photos} />
        {problem && (
          <PillButton
            compact
            kind="danger"
            icon="trash-2"
            label={t('removal.entry.confirm')}
            onPress={() => void drop()}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingTop: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
