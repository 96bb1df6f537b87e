import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { createContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radii, space } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { Text } from './Text';

const CLOSED_INDEX = -1;

/** Whether the enclosing sheet has finished its opening animation. */
export const SheetOpenContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  /** While true, closing the sheet or leaving its screen asks first. */
  hasUnsavedInput?: boolean;
  discardTitle?: string;
  /** Called once the driver has closed the sheet. The caller then unmounts it. */
  onClose: () => void;
}

/** Opens when it mounts. It fills its parent, so render it as the last child of Screen. */
export function Sheet({
  title,
  subtitle,
  children,
  footer,
  hasUnsavedInput = false,
  discardTitle = 'Discard what you typed?',
  onClose,
}: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const sheetRef = useRef<BottomSheet>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [discardRequest, setDiscardRequest] = useState<{ onDiscard: () => void } | null>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() - CLOSED_INDEX }));

  function closeSheet(): void {
    sheetRef.current?.forceClose();
  }

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setDiscardRequest({ onDiscard: closeSheet });
    else closeSheet();
  }

  useHardwareBack(requestClose);
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setDiscardRequest({ onDiscard: () => navigation.dispatch(data.action) }),
  );

  return (
    <View
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={requestClose}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // The default merges the whole sheet into one screen reader element.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        topInset={top + space.sm}
        enablePanDownToClose={!hasUnsavedInput}
        // Content panning competes with the iOS picker wheel and with text selection.
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onChange={(index) => setIsOpen(index !== CLOSED_INDEX)}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {/* The sheet takes its height from the scroll content, which reserves the footer's. */}
          <View style={[styles.content, { paddingBottom: footerHeight }]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" color="textMuted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon="close" label="Close" onPress={requestClose} />
            </View>
            <SheetOpenContext value={isOpen}>{children}</SheetOpenContext>
          </View>
        </BottomSheetScrollView>
        <View
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottom + space.md }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer && <View style={styles.footerContent}>{footer}</View>}
        </View>
      </BottomSheet>
      {discardRequest && (
        <DiscardDialog
          title={discardTitle}
          onDiscard={discardRequest.onDiscard}
          onClose={() => setDiscardRequest(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surfaceRaised,
  },
  handle: { width: 40, backgroundColor: palette.controlOff },
  content: { gap: space.md, paddingHorizontal: space.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
  footer: { backgroundColor: palette.surfaceRaised },
  footerContent: { gap: space.sm, paddingTop: space.lg, paddingHorizontal: space.screen },
});
