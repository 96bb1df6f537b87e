import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';

export interface DialogContainerProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole window, wherever it is rendered. */
export function ModalContainer({ label, onRequestClose, children }: DialogContainerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/**
 * Covers its parent. Use it for a dialog that can open while another one is showing: iOS refuses to
 * present a second Modal, whose invisible host view then takes every touch.
 */
export function OverlayContainer({ label, onRequestClose, children }: DialogContainerProps) {
  useHardwareBack(onRequestClose);
  return (
    <View role="dialog" aria-modal aria-label={label} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
