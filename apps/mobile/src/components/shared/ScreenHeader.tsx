import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n/useText';
import { spacing, TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

const LONG_TITLE = 24;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces going back, or with false hides the button. */
  back?: false | (() => void);
}

export function ScreenHeader({ title, subtitle, actions, back }: HeaderProps) {
  const t = useText();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const goBack = back ?? (!isFirst && (() => navigation.goBack()));
  const smallVariant = title.length > LONG_TITLE ? 'subsection' : 'section';
  return (
    <View style={styles.header}>
      {goBack && <RoundButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
      <View style={styles.texts}>
        <AppText variant={goBack ? smallVariant : 'heading'} role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
