import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { PillButton } from '@/components/shared/PillButton';
import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import type { LocalProject } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { acceptsCapture } from '@/repositories/budgetRepository';
import type { SessionListing } from '@/repositories/sessionRepository';
import { spacing } from '@/theme/tokens';

interface Props {
  session: SessionListing;
  project: LocalProject;
  wasDuplicated: boolean;
}

export function SessionCard({ session, project, wasDuplicated }: Props) {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: sessionId, status, sentAmount } = session;
  const place =
    session.propertyCode ??
    t(project.propertyCount > 0 ? 'common.generalWorks' : 'project.list.wholeProject');
  const canResume = status === 'draft' && acceptsCapture(project);
  const details = [
    format.dateTime(session.finishedAt ?? session.startedAt),
    t('project.list.items', { count: session.entryCount }),
    session.photoCount > 0 && t('project.list.photos', { count: session.photoCount }),
  ];
  const remarks = [
    status === 'approved' &&
      session.lowered &&
      t('project.list.lowered', { amount: format.money(sentAmount, project.currency) }),
    wasDuplicated && t('project.list.corrected'),
    session.duplicatedFrom && t('project.list.correction'),
  ].filter(Boolean);

  return (
    <Card
      style={styles.card}
      onPress={canResume ? undefined : () => navigation.navigate('SessionDetail', { sessionId })}
    >
      <View style={styles.row}>
        <AppText variant="title" numberOfLines={2} style={styles.grow}>
          {place}
        </AppText>
        <SessionStatusPill status={status} />
      </View>
      <AppText variant="section">
        {format.money(status === 'approved' ? session.executedAmount : sentAmount, project.currency)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {session.reviewNote ? (
        <AppText tone={status === 'rejected' ? 'danger' : undefined} numberOfLines={3}>
          {session.reviewNote}
        </AppText>
      ) : null}
      {remarks.length > 0 && (
        <AppText variant="caption" tone="info">
          {remarks.join(' · ')}
        </AppText>
      )}
      {canResume && (
        <View style={[styles.row, styles.actions]}>
          <PillButton
            compact
            kind="secondary"
            label={t('project.list.resume')}
            accessibilityLabel={t('project.list.resumeLabel', { place })}
            onPress={() => navigation.navigate('LocationCheck', { projectId: project.id, sessionId })}
            style={styles.grow}
          />
          <PillButton
            compact
            kind="quiet"
            label={t('project.list.review')}
            accessibilityLabel={t('project.list.reviewLabel', { place })}
            onPress={() => navigation.navigate('SessionReview', { sessionId })}
            style={styles.grow}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  actions: { marginTop: spacing.sm },
});
