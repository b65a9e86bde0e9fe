import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { colors, radii, TOUCH_TARGET, typeScale } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  chosen: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function FilterPill({ label, chosen, icon, onPress }: Props) {
  const color = chosen ? colors.onInk : colors.ink;
  return (
    <Chip
      selected={chosen}
      showSelectedCheck={false}
      icon={icon && (() => <Icon name={icon} size={16} color={color} />)}
      onPress={onPress}
      accessibilityLabel={label}
      maxFontSizeMultiplier={1.4}
      style={[styles.pill, chosen && styles.chosen]}
      textStyle={[styles.label, { color }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.ink },
  label: {
    ...typeScale.caption,
    fontWeight: '600',
    marginVertical: (TOUCH_TARGET - typeScale.caption.lineHeight) / 2,
  },
});
