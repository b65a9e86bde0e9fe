import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '@/i18n/useText';
import type { OpenQuestion } from '@/store/feedbackStore';
import { colors, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { PillButton } from './PillButton';

export function ConfirmDialog({ title, message, confirmLabel, destructive, answer }: OpenQuestion) {
  const t = useText();
  const decline = () => answer(false);
  useEffect(() => Keyboard.dismiss(), []);

  const dialog = (
    <View style={styles.scrim} accessibilityViewIsModal onAccessibilityEscape={decline}>
      <Card style={styles.dialog}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        <ScrollView style={styles.message}>
          <AppText tone="muted">{message}</AppText>
        </ScrollView>
        <PillButton
          label={confirmLabel}
          kind={destructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <PillButton label={t('common.cancel')} kind="quiet" onPress={decline} />
      </Card>
    </View>
  );
  // On iOS a modal that closes together with one inside it can stay on screen for good, as when removing a photo.
  if (Platform.OS === 'ios') return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={decline}
      aria-label={title}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: { flexShrink: 1, gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { flexGrow: 0, marginBottom: spacing.md },
});
