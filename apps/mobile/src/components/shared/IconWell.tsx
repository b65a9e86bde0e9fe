import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconWell({ icon, tone = 'info', size = 40 }: Props) {
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
