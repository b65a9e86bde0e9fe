import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { backdrop, colors, tones } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.ink,
    onPrimary: colors.onInk,
    primaryContainer: colors.well,
    secondaryContainer: colors.well,
    onSecondaryContainer: colors.indigoText,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: tones.neutral.fill,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.track,
    onSurfaceDisabled: colors.muted,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.onInk,
    inversePrimary: colors.onInk,
    outline: colors.fieldLine,
    outlineVariant: colors.line,
    error: tones.danger.text,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.ink, text: colors.ink, background: backdrop[1] },
};
