import { useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addFeedbackHost, dismissNotice, useFeedbackStore } from '@/store/feedbackStore';
import { radii, spacing } from '@/theme/tokens';
import { ConfirmDialog } from './ConfirmDialog';

const NOTICE_MS = 5000;

/** Shows questions and notices. A modal covers the app's own host, so each has one, and the newest shows them. */
export function FeedbackHost() {
  const id = useId();
  const { question, notice, hosts } = useFeedbackStore();
  const { top } = useSafeAreaInsets();
  useEffect(() => addFeedbackHost(id), [id]);
  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {question && <ConfirmDialog {...question} />}
      {notice && (
        <Snackbar
          key={notice.id}
          visible
          role="alert"
          duration={NOTICE_MS}
          onDismiss={dismissNotice}
          wrapperStyle={[styles.place, { top }]}
          style={styles.notice}
        >
          {notice.text}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At the bottom it would cover a footer's buttons, or be covered by the keyboard.
  place: { bottom: 'auto', paddingBottom: 0, paddingHorizontal: spacing.sm },
  notice: { borderRadius: radii.lg, pointerEvents: 'none' },
});
