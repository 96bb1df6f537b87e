import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { palette, type ColorName, type Tone } from '@/constants/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  highlight: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
