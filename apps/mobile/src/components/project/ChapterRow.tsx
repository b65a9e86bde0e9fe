import { budgetProgress, type ChapterBranch } from '@progress/domain';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ThinBar } from '@/components/shared/ThinBar';
import { useFormat } from '@/i18n/useFormat';
import { useText } from '@/i18n/useText';
import { colors, pressedLook, spacing } from '@/theme/tokens';

interface Props {
  branch: ChapterBranch;
  currency: string;
  /** Undefined for a chapter with none inside it. */
  isOpen?: boolean;
  /** Whether any row beside it has an arrow, so that the percentages line up. */
  hasArrows: boolean;
  onPress?: () => void;
}

export function ChapterRow({ branch, currency, isOpen, hasArrows, onPress }: Props) {
  const t = useText();
  const format = useFormat();
  const name = branch.name || t('project.noChapter');
  const progress = budgetProgress(branch.executedAmount, branch.totalBudget);
  const amounts = t('project.partOf', {
    part: format.money(branch.executedAmount, currency),
    whole: format.money(branch.totalBudget, currency),
  });
  const label = `${name}, ${format.percent(progress)}, ${amounts}`;
  const fold = isOpen ? 'chevron-up' : 'chevron-down';
  const content = (
    <>
      <View style={styles.line}>
        <AppText numberOfLines={3} style={styles.name}>
          {name}
        </AppText>

        <AppText variant="title">{format.percent(progress)}</AppText>
        {hasArrows && (
          <View style={styles.arrow}>
            {onPress && (
              <Icon name={isOpen === undefined ? 'chevron-right' : fold} size={18} color={colors.muted} />
            )}
          </View>
        )}
      </View>
      <ThinBar progress={progress} />
      <AppText variant="caption" tone="muted">
        {amounts}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedLook]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, paddingRight: spacing.sm },
  arrow: { width: 18 },
});
