import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/constants/theme';

import { useShowTooltip } from './TooltipProvider';

export interface ControlProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** When set, the control is disabled, and pressing it shows this text in a tooltip. */
  disabledReason?: string | null;
}

type StateProps = Pick<
  AccessibilityProps,
  'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected' | 'accessibilityHint'
>;

interface TouchableProps extends ControlProps, StateProps {
  role?: 'button' | 'switch' | 'tab' | 'radio';
  /** Layout within the parent: flex, margin, alignSelf, position. */
  containerStyle?: StyleProp<ViewStyle>;
  /** Appearance, and the layout of `children`. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a name, a 48 dp target and pressed feedback. */
export function Touchable({
  label,
  onPress,
  disabledReason = null,
  role = 'button',
  containerStyle,
  style,
  ...viewProps
}: TouchableProps) {
  const anchorRef = useRef<View>(null);
  const showTooltip = useShowTooltip();

  if (disabledReason !== null) {
    // A view that reports itself disabled receives no touches, so its wrapper takes the press.
    return (
      <Pressable
        ref={anchorRef}
        accessible={false}
        tabIndex={-1}
        style={containerStyle}
        onPress={() => showTooltip({ text: disabledReason, anchorRef })}
      >
        <View
          {...viewProps}
          accessible
          role={role}
          aria-label={label}
          aria-disabled
          accessibilityHint={disabledReason}
          style={[styles.target, style, styles.disabled]}
        />
      </Pressable>
    );
  }

  return (
    <Pressable
      {...viewProps}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, containerStyle, style, pressed && styles.pressed]}
      onPress={() => {
        if (!viewProps['aria-busy']) onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5, pointerEvents: 'none' },
});
