import type { ViewStyle } from 'react-native';

import { boxShadows, palette, tones, type ColorName, type Tone } from '@/constants/theme';

/** `tinted` and `plain` take their colour from a tone. */
export type ButtonVariant = 'primary' | 'success' | 'danger' | 'secondary' | 'tinted' | 'plain';

interface ButtonColors {
  foreground: ColorName;
  surface: ViewStyle;
}

export function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean,
): ButtonColors {
  const displayedVariant = isDisabled && variant !== 'plain' ? 'secondary' : variant;
  switch (displayedVariant) {
    case 'primary':
      return {
        foreground: 'onPrimary',
        surface: { backgroundColor: palette.primary, boxShadow: boxShadows.primary },
      };
    case 'success':
      return { foreground: 'onSuccess', surface: { backgroundColor: palette.success } };
    case 'danger':
      return { foreground: 'onPrimary', surface: { backgroundColor: palette.danger } };
    case 'secondary':
      return { foreground: 'text', surface: { ...tones.neutral.surface, borderWidth: 1 } };
    case 'tinted':
      return { ...tones[tone], surface: { ...tones[tone].surface, borderWidth: 1 } };
    case 'plain':
      return { ...tones[tone], surface: {} };
  }
}
