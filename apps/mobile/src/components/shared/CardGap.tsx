import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';

/** Separates the cards of a virtual list. */
export const CardGap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({ gap: { height: spacing.md } });
