import { useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, maxFontScales, palette, radii, space } from '@/constants/theme';
import { countCharacters } from '@/lib/formRules';

import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage = null,
  characterLimit,
  icon,
  trailing,
  InputComponent = TextInput,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text aria-hidden variant="overline" color="textMuted" style={styles.label}>
            {label}
          </Text>
          {characterLimit !== undefined && (
            <CharacterCounter text={inputProps.value} limit={characterLimit} />
          )}
        </View>
      )}
      <View
        style={[styles.frame, isFocused && styles.focused, errorMessage !== null && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <InputComponent
          aria-label={label}
          keyboardAppearance="dark"
          cursorColor={palette.primaryText}
          placeholderTextColor={palette.textMuted}
          maxFontSizeMultiplier={maxFontScales.body}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            !trailing && styles.inputEnd,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== null && <ErrorText message={errorMessage} />}
    </View>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const characterCount = countCharacters(text);
  return (
    <Text variant="caption" color={characterCount > limit ? 'dangerText' : 'textMuted'}>
      {`${characterCount} / ${limit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 0,
    paddingVertical: space.md,
    color: palette.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputEnd: { paddingRight: 14 },
  multiline: { minHeight: 104, maxHeight: 168, textAlignVertical: 'top' },
});
