import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import {
  boxShadows,
  maxFontScales,
  palette,
  radii,
  space,
  tones,
  type Tone,
} from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import type { Order } from '@/lib/orders';

interface FloatingBannerProps {
  order: Order;
  caption: string;
  icon: IconName;
  tone: Tone;
  /** The buttons. */
  children: ReactNode;
}

/** Pressing the text opens Order detail. */
export function FloatingBanner({ order, caption, icon, tone, children }: FloatingBannerProps) {
  const isCompact = useIsCompactLayout();
  const openOrder = useOpenOrder();
  const { foreground, surface } = tones[tone];
  return (
    <View style={[styles.banner, { borderColor: surface.borderColor }]}>
      <Touchable
        label={`${caption}, ${order.customerName}`}
        accessibilityHint="Opens the order"
        onPress={() => openOrder(order.id)}
        containerStyle={styles.fill}
        style={styles.summary}
      >
        {!isCompact && <IconTile icon={icon} tone={tone} />}
        <View style={styles.fill}>
          <Text variant="overline" color={foreground} maxFontSizeMultiplier={maxFontScales.compact}>
            {caption}
          </Text>
          <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.compact}>
            {order.customerName}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: palette.surfaceRaised,
    boxShadow: boxShadows.floating,
  },
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: 6 },
});
