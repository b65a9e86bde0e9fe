import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, listPadding, radii, softShadow, spacing } from '@/theme/tokens';
import { Backdrop } from './Backdrop';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends HeaderProps {
  children?: ReactNode;
  /** Stays fixed under the title. */
  belowHeader?: ReactNode;
  /** Pinned in a white strip at the bottom. */
  footer?: ReactNode;
  /** False where the content is a list or a form that scrolls itself. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen(props: ScreenFrameProps) {
  const { children, belowHeader, footer, scroll = true, refreshControl, ...header } = props;
  const { bottom } = useSafeAreaInsets();
  return (
    <Backdrop>
      <ScreenHeader {...header} />
      {belowHeader}
      <View style={[styles.body, !footer && { paddingBottom: bottom }]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>{footer}</View> : null}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { ...listPadding, flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    ...softShadow,
  },
});
