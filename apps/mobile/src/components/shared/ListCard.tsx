import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, type Tone } from '@/theme/tokens';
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
  /** For an icon that says something the words do not. */
  keepIcon?: boolean;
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
  keepIcon,
  onPress,
  children,
}: Props) {
  // With large text, the words need the icon's room.
  const hasRoom = useWindowDimensions().fontScale < 1.5 || !trailing || keepIcon;
  const detail = details.filter(Boolean).join(' · ');
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        {hasRoom && <IconWell icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={3}>
            {title}
          </AppText>
          {detail !== '' && (
            <AppText variant="caption" tone="muted" numberOfLines={3}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%' },
});
