import { ScrollView, StyleSheet } from 'react-native';
import { Backdrop } from '@/components/shared/Backdrop';
import { EmptyCard } from '@/components/shared/EmptyCard';
import { useText } from '@/i18n/useText';
import { spacing } from '@/theme/tokens';
import type { LaunchObstacle } from '@/types/launch';

const ICONS = {
  otherTab: 'copy',
  insecurePage: 'unlock',
  failed: 'alert-circle',
  crashed: 'alert-circle',
} as const;

export function ObstacleCard({ obstacle, onRetry }: { obstacle: LaunchObstacle; onRetry?: () => void }) {
  const t = useText();
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={styles.middle}>
        <EmptyCard
          icon={ICONS[obstacle]}
          tone="warning"
          title={t(`launch.${obstacle}.title`)}
          message={t(`launch.${obstacle}.message`)}
          action={onRetry && { label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg } });
