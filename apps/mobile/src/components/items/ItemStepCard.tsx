import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';

import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import { TextLink } from '@/components/shared/TextLink';
import type { LocalProject } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { LocalItem } from '@/repositories/budgetRepository';
import { colors, spacing } from '@/theme/tokens';
import type { ItemStep } from '@/types/itemStep';
import { stepWords } from './stepWords';

interface Props {
  step: ItemStep;
  item: LocalItem;
  project: LocalProject;
  onOpenPhoto: (photoId: string) => void;
}

export function ItemStepCard({ step, item, project, onOpenPhoto }: Props) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const words = stepWords(step, item, project, t, format);
  const date = format.dateTime(step.capturedAt);
  const trail = [words.capture, words.review].filter(Boolean).join('\n');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.figures}>
          <AppText variant="caption" tone="muted">
            {date}
          </AppText>
          <AppText variant="section">{words.value}</AppText>
        </View>
        <SessionStatusPill status={step.status} />
      </View>
      {words.outcome !== '' && <AppText variant="title">{words.outcome}</AppText>}
      {words.caution !== '' && <AppText tone="warning">{words.caution}</AppText>}
      {step.note !== '' && <AppText selectable>{step.note}</AppText>}
      {step.photos.length > 0 && (
        <PhotoGrid photos={step.photos.map((photo) => ({ ...photo, title: date }))} onOpen={onOpenPhoto} />
      )}
      {trail !== '' && (
        <AppText variant="caption" tone="muted">
          {trail}
        </AppText>
      )}
      {step.reviewNote ? (
        <AppText tone={step.status === 'rejected' ? 'danger' : undefined} style={styles.quote}>
          {step.reviewNote}
        </AppText>
      ) : null}
      {step.isOwn && step.status !== 'draft' && (
        <TextLink
          label={t('items.openSession')}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: step.sessionId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.md },
  header: { flexDirection: 'row', gap: spacing.sm },
  figures: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.track },
});
