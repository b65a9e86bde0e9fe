import { propertyKind } from '@progress/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { KIND_ICONS } from '@/components/properties/propertyLooks';
import { contentsText } from '@/components/sessionDetail/contentsText';
import { AppText } from '@/components/shared/AppText';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { PillButton } from '@/components/shared/PillButton';
import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import type { LocalProject } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { acceptsCapture } from '@/repositories/budgetRepository';
import type { SessionListing } from '@/repositories/sessionRepository';
import { spacing } from '@/theme/tokens';
import { placeTitle } from './placeTitle';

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
  const place = placeTitle(t, { session, project }) ?? t('project.list.wholeProject');
  const canResume = status === 'draft' && acceptsCapture(project);
  const remarks = [
    status === 'approved' &&
      session.lowered &&
      t('project.list.lowered', { amount: format.money(sentAmount, project.currency) }),
    wasDuplicated && t('project.list.corrected'),
    session.duplicatedFrom && t('project.list.correction'),
  ].filter(Boolean);

  return (
    <ListCard
      icon={session.propertyCode ? KIND_ICONS[propertyKind(project.type)] : 'layers'}
      title={place}
      details={[format.dateTime(session.finishedAt ?? session.startedAt)]}
      trailing={<SessionStatusPill status={status} />}
      onPress={canResume ? undefined : () => navigation.navigate('SessionDetail', { sessionId })}
    >
      <DetailRow
        label={contentsText(t, session)}
        value={format.money(status === 'approved' ? session.executedAmount : sentAmount, project.currency)}
      />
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
        <View style={styles.row}>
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
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
});
