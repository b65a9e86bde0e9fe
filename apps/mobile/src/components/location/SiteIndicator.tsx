import { stationLabel, stationM, type Fence } from '@progress/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { StatusPill } from '@/components/shared/StatusPill';
import { useText } from '@/i18n/useText';
import { useSiteStore } from '@/store/siteStore';

export function SiteIndicator({ fence }: { fence: Fence }) {
  const t = useText();
  const lock = useSiteStore((site) => site.lock);
  const fix = useSiteStore((site) => site.fix);
  const station = fix?.verdict === 'pass' ? stationM(fence, fix) : null;
  return (
    <View style={styles.indicator}>
      {lock === null && <StatusPill tone="success" icon="map-pin" label={t('location.onSite')} />}
      {lock === 'noFix' && <StatusPill tone="warning" icon="crosshair" label={t('location.locating')} />}
      {lock && lock !== 'noFix' && <StatusPill tone="danger" icon="lock" label={t('location.locked')} />}
      {station !== null && (
        <AppText variant="caption" tone="muted">
          {stationLabel(station)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { maxWidth: '40%', alignItems: 'center' } });
