import { StyleSheet, TextInput, View } from 'react-native';
import { useText } from '@/i18n/useText';
import { colors, radii, spacing, TOUCH_TARGET } from '@/theme/tokens';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const t = useText();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color={colors.muted} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <RoundButton
            icon="x"
            kind="plain"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET - spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
