import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { TextLink, type LinkProps } from './TextLink';

interface Props {
  title: string;
  link?: LinkProps;
  children: ReactNode;
}

export function SectionCard({ title, link, children }: Props) {
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="subsection" role="heading" style={styles.title}>
          {title}
        </AppText>
        {link && <TextLink {...link} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
