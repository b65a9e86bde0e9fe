import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedLook, spacing, TOUCH_TARGET } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { Action } from './PillButton';

interface Props {
  title: string;
  link?: Action & { accessibilityLabel?: string };
  children: ReactNode;
}

export function SectionCard({ title, link, children }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {link && (
          <Pressable
            role="button"
            aria-label={link.accessibilityLabel ?? link.label}
            onPress={() => link.onPress()}
            style={({ pressed }) => [styles.link, pressed && pressedLook]}
          >
            <AppText variant="caption" tone="info" maxFontSizeMultiplier={1.4} style={styles.linkText}>
              {link.label}
            </AppText>
            <Icon name="chevron-right" size={16} color={colors.indigoText} />
          </Pressable>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, fontSize: 17, lineHeight: 24 },
  link: { minHeight: TOUCH_TARGET, marginVertical: -spacing.md, flexDirection: 'row', alignItems: 'center' },
  linkText: { fontWeight: '600' },
});
