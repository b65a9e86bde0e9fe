import { ScrollView, StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme/tokens';
import { FilterPill } from './FilterPill';

interface Props<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Other pills, ahead of the options. */
  children?: ReactNode;
}

/** A row that scrolls from edge to edge of a screen, so it reaches past its parent's margins. */
export function FilterPills<Value extends string | null>({
  options,
  value,
  onChange,
  children,
}: Props<Value>) {
  const format = useFormat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.pills}
    >
      {children}
      {options.map(({ value: option, label, count }) => (
        <FilterPill
          key={option ?? ''}
          label={count === undefined ? label : `${label} · ${format.quantity(count)}`}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
