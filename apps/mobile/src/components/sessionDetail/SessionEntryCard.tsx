import { isUnsent } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { PhotoThumb } from '@/components/photos/PhotoThumb';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import type { LocalSession } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { WholeEntry } from '@/repositories/sessionRepository';
import { confirmRemoval } from '@/store/removalQuestions';
import { dropEntry } from '@/store/sessionActions';
import { spacing } from '@/theme/tokens';
import { entryTrouble } from './entryTrouble';

interface Props {
  entry: WholeEntry;
  session: LocalSession;
  currency: string;
  editable: boolean;
  onOpenPhoto: (photoId: string) => void;
}

export function SessionEntryCard({ entry, session, currency, editable, onOpenPhoto }: Props) {
  const t = useText();
  const format = useFormat();
  const item = entry.description;
  const approved = session.status === 'approved' ? entry.approvedValue : null;
  const value = approved ?? entry.value;
  const shown = (amount: number) => format.itemValue(entry, amount);
  const trouble = editable ? entryTrouble(t, entry, session.problem) : null;
  const drop = { label: t('removal.entry.confirm'), onPress: () => void dropEntry(entry.id) };

  async function confirmDrop() {
    if (await confirmRemoval('entry')) drop.onPress();
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          {entry.chapter !== '' && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {entry.chapter}
            </AppText>
          )}
          <AppText variant="title" numberOfLines={4}>
            {item}
          </AppText>
        </View>
        {editable && !trouble?.mustDrop && (
          <RoundButton
            kind="plain"
            icon="trash-2"
            label={t('removal.entryNamed', { item })}
            onPress={() => void confirmDrop()}
          />
        )}
      </View>
      {trouble && (
        <Banner tone="danger" message={trouble.message} action={trouble.mustDrop ? drop : undefined} />
      )}
      <View style={styles.figures}>
        <AppText variant="section">
          {value === 0 ? t('sessionDetail.noChange') : `${entry.mode === 'units' ? '+' : ''}${shown(value)}`}
        </AppText>
        {session.status !== 'rejected' && (
          <AppText variant="title">{format.money(entry.executedAmount, currency)}</AppText>
        )}
      </View>
      {approved !== null && approved < entry.value && (
        <AppText tone="warning">
          {approved === 0
            ? t('sessionDetail.notApproved', { sent: shown(entry.value) })
            : t('sessionDetail.lowered', { sent: shown(entry.value), approved: shown(approved) })}
        </AppText>
      )}
      {entry.superseded && session.status !== 'rejected' && (
        <AppText tone="muted">{t('sessionDetail.superseded')}</AppText>
      )}
      {entry.note !== '' && <AppText tone="muted">{entry.note}</AppText>}
      {entry.photos.length > 0 && (
        <View style={styles.photos}>
          {entry.photos.map((photo, index) => (
            <PhotoThumb
              key={photo.id}
              size={68}
              photo={{ ...photo, sessionId: isUnsent(session.status) ? undefined : session.id }}
              label={t('sessionDetail.photoLabel', { number: index + 1, item })}
              onPress={() => onOpenPhoto(photo.id)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
