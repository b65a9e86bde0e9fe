import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { IconName } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { SessionStatusPill } from '@/components/shared/SessionStatusPill';
import { pressedLook, spacing } from '@/theme/tokens';
import { usePropertyFacts, type PropertyChoice } from './usePropertyFacts';

export function PropertyCard({ icon, ...choice }: PropertyChoice & { icon: IconName }) {
  const { property, selected, hasDraft } = choice;
  const { tone, stateName, progress, percent, pressable } = usePropertyFacts(choice);
  const tick = selected ? 'check-square' : 'square';
  return (
    <Pressable {...pressable} style={({ pressed }) => pressed && pressedLook}>
      <ListCard
        icon={selected === undefined ? icon : tick}
        tone={selected === undefined ? tone : selected ? 'info' : 'neutral'}
        chosen={selected}
        title={property.code}
        details={[stateName, property.description]}
        progress={progress}
        trailing={
          <View style={styles.figures}>
            {hasDraft && <SessionStatusPill status="draft" />}
            <AppText variant="title">{percent}</AppText>
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', gap: spacing.xs } });
