import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette } from '@/constants/theme';
import { buildStrokePath, type Stroke } from '@/lib/signature';

const STROKE_WIDTH_DP = 3;

interface StrokeLayerProps {
  strokes: Stroke[];
  viewBox?: string;
}

/** Draws `strokes` over the whole of its parent. */
export function StrokeLayer({ strokes, viewBox }: StrokeLayerProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {strokes.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={palette.signatureStroke}
      strokeWidth={STROKE_WIDTH_DP}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
