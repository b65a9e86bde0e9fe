import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';

const INK = '#14141F';
const MUTED = '#565663';

/** Mantine wants ten shades. Each colour here is a light tint and one strong tone that reads on it. */
const shades = (tint: string, edge: string, strong: string, pressed: string): MantineColorsTuple => [
  tint,
  tint,
  edge,
  edge,
  edge,
  strong,
  strong,
  pressed,
  pressed,
  strong,
];

export const theme = createTheme({
  black: INK,
  primaryColor: 'ink',
  primaryShade: 6,
  colors: {
    ink: shades('#EEEEF3', '#D5D5DF', INK, '#33334A'),
    indigo: shades('#EFEFFD', '#CECFFA', '#3F42B8', '#32358F'),
    green: shades('#E3F5E9', '#B5E0C3', '#166534', '#104D27'),
    yellow: shades('#FDF1DC', '#F3D7A4', '#8A4B00', '#6B3A00'),
    red: shades('#FCE9E7', '#F4C0BC', '#B01E18', '#8C1712'),
  },
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem' },
  headings: {
    sizes: {
      h1: { fontSize: 'clamp(1.25rem, 0.75rem + 3.4vw, 1.875rem)', fontWeight: '700', lineHeight: '1.2' },
      h2: { fontSize: '1.25rem', fontWeight: '600', lineHeight: '1.3' },
      h3: { fontSize: '1rem', fontWeight: '600', lineHeight: '1.4' },
    },
  },
  // In pixels, so that large text gets the room and the margins do not.
  spacing: { xs: '10px', sm: '12px', md: '16px', lg: '20px', xl: '32px' },
  radius: { xs: '4px', sm: '8px', md: '12px', lg: '20px', xl: '999px' },
  defaultRadius: 'md',
  shadows: { sm: '0 8px 32px rgb(20 20 31 / 6%)' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', radius: 'xl', size: 'lg' } },
    Anchor: { defaultProps: { c: 'indigo' } },
    Badge: {
      defaultProps: { variant: 'light', tt: 'none', fw: 600, fz: 'xs', size: 'lg' },
    },
    Button: { defaultProps: { radius: 'xl' } },
    Card: { defaultProps: { radius: 'lg', shadow: 'sm', padding: 'lg' } },
    Checkbox: { defaultProps: { radius: 'xs' } },
    Progress: { defaultProps: { color: 'indigo', size: 'sm' } },
    Table: { defaultProps: { verticalSpacing: 'xs', tabularNums: true } },
  },
});

/** Mantine's own greys fall short of a contrast of 4.5. */
export const colourVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-dimmed': MUTED,
    '--mantine-color-placeholder': '#6E6E7B',
    '--mantine-color-disabled-color': MUTED,
  },
});
