import { useMemo, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore, type StoreApi } from 'zustand';

import { Text } from '@/components/core/Text';
import { palette, radii, space } from '@/constants/theme';
import {
  addPoint,
  endStroke,
  getImageBounds,
  type Drawing,
  type Point,
  type Stroke,
} from '@/lib/signature';

import { StrokeLayer } from './StrokeLayer';

interface SignatureCanvasProps {
  drawingStore: StoreApi<Drawing>;
  /** Receives the view to save: the strokes on white, cropped, without the guide line. */
  imageRef: Ref<View>;
}

function createDrawGesture(drawingStore: StoreApi<Drawing>) {
  function recordPoint({ x, y }: Point): void {
    drawingStore.setState((drawing) => addPoint(drawing, { x, y }));
  }

  return Gesture.Pan()
    .withTestId('drawSignature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => {
      Keyboard.dismiss();
      recordPoint(point);
    })
    .onUpdate((point) => recordPoint(point))
    .onFinalize(() => drawingStore.setState(endStroke));
}

export function SignatureCanvas({ drawingStore, imageRef }: SignatureCanvasProps) {
  const strokes = useStore(drawingStore, (drawing) => drawing.strokes);
  const drawGesture = useMemo(() => createDrawGesture(drawingStore), [drawingStore]);
  return (
    <View style={styles.frame}>
      {strokes.length > 0 && <CroppedImage ref={imageRef} strokes={strokes} />}
      <GestureDetector gesture={drawGesture}>
        <View accessible role="img" aria-label="Signature box" style={styles.canvas}>
          <View style={styles.guide}>
            <Text variant="bodySmall" color="signatureHint" align="center">
              Sign above with your finger
            </Text>
          </View>
          <StrokeLayer strokes={strokes} />
          <ActiveStrokeLayer drawingStore={drawingStore} />
        </View>
      </GestureDetector>
    </View>
  );
}

// Android redraws every path of an Svg when one changes, so the active stroke has its own.
function ActiveStrokeLayer({ drawingStore }: { drawingStore: StoreApi<Drawing> }) {
  const activeStroke = useStore(drawingStore, (drawing) => drawing.activeStroke);
  return <StrokeLayer strokes={activeStroke.length > 0 ? [activeStroke] : []} />;
}

/** Lies behind the opaque canvas, because view-shot captures only a mounted view. */
function CroppedImage({ ref, strokes }: { ref: Ref<View>; strokes: Stroke[] }) {
  const { x, y, width, height } = getImageBounds(strokes);
  return (
    <View ref={ref} aria-hidden collapsable={false} style={[styles.image, { width, height }]}>
      <StrokeLayer strokes={strokes} viewBox={`${x} ${y} ${width} ${height}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  canvas: { flex: 1, backgroundColor: palette.signatureBackground },
  image: {
    position: 'absolute',
    top: radii.card,
    backgroundColor: palette.signatureBackground,
  },
  guide: {
    position: 'absolute',
    top: '68%',
    right: space.xl,
    left: space.xl,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.signatureHint,
    pointerEvents: 'none',
  },
});
