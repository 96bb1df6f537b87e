import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  maxFontScales,
  palette,
  textVariants,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const variantStyle = textVariants[variant];
  const isLarge = variantStyle.fontSize >= textVariants.headline.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? maxFontScales.heading : maxFontScales.body}
      style={[
        variantStyle,
        { color: palette[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
