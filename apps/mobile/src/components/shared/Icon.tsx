import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { colors } from '@/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 20, color = colors.ink }: Props) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
});

/** The form in which Paper's controls take an icon. */
export function paperIcon(name: IconName) {
  return function PaperIcon(look: Omit<Props, 'name'>) {
    return <Icon name={name} size={look.size} color={look.color} />;
  };
}
