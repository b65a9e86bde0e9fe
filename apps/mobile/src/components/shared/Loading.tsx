import { ActivityIndicator, StyleSheet } from 'react-native';
import { useText } from '@/i18n/useText';
import { colors, spacing } from '@/theme/tokens';

export function Loading() {
  const t = useText();
  return (
    <ActivityIndicator
      size="large"
      color={colors.ink}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
