import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { colors, pressedLook, radii, spacing, TOUCH_TARGET } from '@/theme/tokens';

export function ProjectTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const isCurrent = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={({ pressed }) => [styles.tab, pressed && pressedLook]}
          >
            <AppText
              variant="title"
              tone={isCurrent ? undefined : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {descriptors[route.key]?.options.title}
            </AppText>
            {isCurrent && <View style={styles.underline} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: -1,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.ink,
  },
});
