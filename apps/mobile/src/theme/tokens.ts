import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  ink: '#14141F',
  muted: '#565663',
  onInk: '#FFFFFF',
  surface: '#FFFFFF',
  line: 'rgba(20, 20, 31, 0.1)',
  fieldLine: '#85858F',
  track: 'rgba(20, 20, 31, 0.12)',
  indigo: '#5B5FEF',
  indigoText: '#3F42B8',
  well: '#EFEFFD',
  scrim: 'rgba(20, 20, 31, 0.5)',
};

export const backdrop = ['#DAE5F3', '#EAECF8', '#EBD8D6'] as const;

/** Each text keeps a contrast of 4.5 or more on its fill, on white and on the backdrop. */
export const tones = {
  neutral: { text: colors.muted, fill: '#EFEFF3' },
  info: { text: colors.indigoText, fill: colors.well },
  success: { text: '#166534', fill: '#E1F4E7' },
  warning: { text: '#8A4B00', fill: '#FFF0DB' },
  danger: { text: '#B01E18', fill: '#FDE7E5' },
};
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 };
export const TOUCH_TARGET = 48;

export const typeScale = {
  heading: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.2 },
  subsection: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  title: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

/** How far the system's text size enlarges text that is pinned or shares a line. The rest grows to twice its size. */
export const TIGHT_TEXT_SCALE = 1.4;

export const softShadow = { boxShadow: '0 6px 20px rgba(20, 20, 31, 0.07)' } satisfies ViewStyle;
export const pressedLook = { opacity: 0.7 } satisfies ViewStyle;

/** How far past the screen a list draws. It is FlashList's own on phones, and half its own in a browser. */
export const DRAW_DISTANCE = 250;

/** The margins of whatever scrolls on a screen. */
export const listPadding = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
} satisfies ViewStyle;
