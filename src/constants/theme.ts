import type { TextStyle } from 'react-native';

export const palette = {
  background: '#0F131C',
  /** Opaque, for what covers other content: dialogs, sheets, toasts and the drawer. */
  surfaceRaised: '#171B25',
  /** `surface` composited over `background`, for a card that slides over other content. */
  surfaceOpaque: '#191C25',
  surface: 'rgba(255, 255, 255, 0.04)',
  surfaceStrong: 'rgba(255, 255, 255, 0.07)',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.14)',
  selectionBorder: 'rgba(255, 227, 153, 0.55)',
  backdrop: 'rgba(4, 6, 11, 0.8)',
  transparent: 'transparent',

  text: '#DFE2EF',
  textSecondary: '#C2C6D8',
  textMuted: '#9DA2B4',

  primary: '#0066FF',
  primaryText: '#B3C5FF',
  onPrimary: '#FFFFFF',
  highlight: '#FFE399',
  success: '#00E297',
  onSuccess: '#00281A',
  warning: '#FFC21A',
  danger: '#D92D20',
  dangerText: '#FF9C94',
  controlOff: '#666C80',

  signatureBackground: '#FFFFFF',
  signatureStroke: '#0F131C',
  signatureHint: '#666C80',
  cameraBackground: '#000000',
} as const;

export type ColorName = keyof typeof palette;

interface ToneColors {
  foreground: ColorName;
  /** A style for a tinted view with a 1 dp border. */
  surface: { backgroundColor: string; borderColor: string };
}

const FILL_ALPHA_HEX = '1F';
const BORDER_ALPHA_HEX = '4D';

function buildTone(foreground: ColorName, tintHex: string): ToneColors {
  return {
    foreground,
    surface: { backgroundColor: tintHex + FILL_ALPHA_HEX, borderColor: tintHex + BORDER_ALPHA_HEX },
  };
}

export type Tone = 'neutral' | 'primary' | 'highlight' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, ToneColors> = {
  neutral: {
    foreground: 'textSecondary',
    surface: { backgroundColor: palette.surface, borderColor: palette.borderStrong },
  },
  primary: buildTone('primaryText', '#1F7AFF'),
  highlight: buildTone('highlight', palette.highlight),
  success: buildTone('success', palette.success),
  warning: buildTone('warning', palette.warning),
  danger: buildTone('dangerText', '#FF5449'),
};

export const gradientStops = {
  signIn: ['#0A3578', '#0E1B33', palette.background],
  nextStop: ['rgba(0, 102, 255, 0.2)', 'rgba(255, 255, 255, 0.04)'],
  success: [palette.success, '#00C382'],
  selection: ['rgba(255, 227, 153, 0.2)', 'rgba(255, 227, 153, 0.04)'],
} as const;

/** Values for the `boxShadow` style. */
export const boxShadows = {
  primary: '0 4px 16px rgba(0, 102, 255, 0.35)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32, screen: 20 } as const;

export const radii = { sm: 12, md: 16, lg: 20, card: 24, sheet: 26, hero: 32, pill: 999 } as const;

export const sizes = { touchTarget: 48, largeControl: 54, maxOverlayWidth: 440 } as const;

export const durationsMs = { normal: 220 } as const;

/** Limits on the system font scale. Text that is already large, or cannot wrap, grows less. */
export const maxFontScales = { body: 2, heading: 1.5, compact: 1.3 } as const;

// Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

function buildTextStyle(fontSize: number, lineHeight: number, weight: FontWeight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

export const textVariants = {
  display: { ...buildTextStyle(28, 34, 'bold'), letterSpacing: -0.5 },
  figure: { ...buildTextStyle(28, 34, 'extrabold'), fontVariant: ['tabular-nums'] },
  headline: { ...buildTextStyle(22, 28, 'bold'), letterSpacing: -0.3 },
  title: buildTextStyle(18, 24, 'extrabold'),
  subtitle: buildTextStyle(16, 22, 'bold'),
  body: buildTextStyle(15, 21, 'regular'),
  bodySmall: buildTextStyle(14, 20, 'regular'),
  label: buildTextStyle(13, 18, 'semibold'),
  caption: buildTextStyle(13, 18, 'regular'),
  overline: { ...buildTextStyle(12, 16, 'bold'), letterSpacing: 0.9, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
