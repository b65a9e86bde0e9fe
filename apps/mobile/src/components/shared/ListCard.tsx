import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { ThinBar } from './ThinBar';

interface Props {
  icon: IconName;
  title: string;
  /** Joined with dots; empty ones are left out. */
  details?: (string | false | null | undefined)[];
  trailing?: ReactNode;
  progress?: number;
  tone?: Tone;
  /** Set on a card that can be ticked, whose icon then says so. */
  chosen?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListCard({
  icon,
  title,
  details = [],
  trailing,
  progress,
  tone,
  chosen,
  onPress,
  children,
}: Props) {
  // With large text, the words need the icon's room.
  const hasRoom = useWindowDimensions().fontScale < 1.5 || chosen !== undefined;
  const detail = details.filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress} style={chosen && styles.chosen}>
      <View style={styles.row}>
        {hasRoom && <IconWell icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <AppText variant="title">{title}</AppText>
          {detail !== '' && (
            <AppText variant="caption" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {progress !== undefined && <ThinBar progress={progress} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  chosen: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid', outlineColor: colors.indigo },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%' },
});
