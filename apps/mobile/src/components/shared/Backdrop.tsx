import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { backdrop } from '@/theme/tokens';

export function Backdrop({ children }: { children?: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={backdrop}
      style={[styles.backdrop, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
