import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { PillButton, type Action } from './PillButton';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export function EmptyCard({ icon, title, message, tone, action, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <IconWell icon={icon} tone={tone} size={56} />
        <AppText variant="section" role="heading" center>
          {title}
        </AppText>
        {message ? (
          <AppText tone="muted" center>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <PillButton {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  texts: { alignItems: 'center', gap: spacing.sm },
});
