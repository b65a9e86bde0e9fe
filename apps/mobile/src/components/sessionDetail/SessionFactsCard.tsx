import { stationLabel, stationM, type SessionStatus } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { DetailRow } from '@/components/shared/DetailRow';
import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import type { LocalProject } from '@/db/schema';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import type { SessionListing } from '@/repositories/sessionRepository';
import { colors, spacing } from '@/theme/tokens';
import { contentsText } from './contentsText';

const AMOUNT_KINDS = {
  draft: 'estimate',
  ready: 'estimate',
  sending: 'estimate',
  sent: 'waiting',
  approved: 'approved',
  rejected: 'rejected',
} as const satisfies Record<SessionStatus, string>;

export function SessionFactsCard({ session, project }: { session: SessionListing; project: LocalProject }) {
  const t = useText();
  const format = useFormat();
  const { status, sentAmount, sentAt, reviewedAt, reviewerName } = session;
  const amount = status === 'approved' ? session.executedAmount : sentAmount;
  const station = stationM(project, { lat: session.startLat, lng: session.startLng });
  const position = {
    distance: format.distance(session.distanceM),
    accuracy: format.distance(session.startAccuracyM ?? 0),
  };

  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <AppText variant="caption" tone="muted" style={styles.kind}>
            {t(`sessionDetail.amount.${AMOUNT_KINDS[status]}`)}
          </AppText>
          <SessionStatusPill status={status} />
        </View>
        <AppText variant="figure" maxFontSizeMultiplier={1.15}>
          {format.money(amount, project.currency)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {contentsText(t, session)}
        </AppText>
      </View>
      <View style={styles.facts}>
        {amount !== sentAmount && (
          <DetailRow
            label={t('sessionDetail.sentAmount')}
            value={format.money(sentAmount, project.currency)}
          />
        )}
        <DetailRow label={t('sessionDetail.captured')} value={format.dateTime(session.startedAt)} />
        <DetailRow label={t('sessionDetail.position')} value={t('sessionDetail.positionValue', position)} />
        {station !== null && <DetailRow label={t('sessionDetail.station')} value={stationLabel(station)} />}
        {sentAt && <DetailRow label={t('sessionDetail.sent')} value={format.dateTime(sentAt)} />}
        {reviewedAt && <DetailRow label={t('sessionDetail.reviewed')} value={format.dateTime(reviewedAt)} />}
        {reviewerName && <DetailRow label={t('sessionDetail.reviewer')} value={reviewerName} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  kind: { flex: 1 },
  facts: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.line },
});
