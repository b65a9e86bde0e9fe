import { FlashList } from '@shopify/flash-list';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Sheet } from '@/components/shared/Sheet';
import { useText, type Translate } from '@/i18n/useText';
import { colors, listPadding, pressedLook, radii, spacing, TOUCH_TARGET } from '@/theme/tokens';

export function blockName(t: Translate, block: string | null): string {
  if (block === null) return t('properties.allBlocks');
  if (block === '') return t('properties.noBlock');
  // One that is already a name, such as "North wing", needs no word before it.
  return /[a-z]{4}/i.test(block) ? block : t('properties.block', { block });
}

interface Props {
  blocks: readonly string[];
  chosen: string | null;
  onChoose: (block: string | null) => void;
  onClose: () => void;
}

export function BlockSheet({ blocks, chosen, onChoose, onClose }: Props) {
  const t = useText();
  return (
    <Sheet visible scroll={false} title={t('properties.blocks')} onClose={onClose}>
      <FlashList
        data={[null, ...blocks].map((block) => ({ block }))}
        contentContainerStyle={listPadding}
        renderItem={({ item: { block } }) => (
          <Pressable
            role="radio"
            aria-checked={block === chosen}
            onPress={() => onChoose(block)}
            style={({ pressed }) => [
              styles.option,
              block === chosen && styles.chosen,
              pressed && pressedLook,
            ]}
          >
            <AppText style={styles.name}>{blockName(t, block)}</AppText>
            {block === chosen && <Icon name="check" color={colors.indigoText} />}
          </Pressable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  chosen: { backgroundColor: colors.well },
  name: { flex: 1 },
});
