import { StyleSheet, View } from 'react-native';

import { radii, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

const ICON_SIZES = { regular: 20, large: 30 } as const;

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone, size = 'regular' }: IconTileProps) {
  return (
    <View style={[styles.tile, styles[size], tones[tone].surface]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  regular: { width: 40, height: 40, borderRadius: radii.sm },
  large: { width: 64, height: 64, borderRadius: radii.lg },
});
