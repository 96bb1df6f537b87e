import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { SheetOpenContext } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

type SheetTextFieldProps = Omit<TextFieldProps, 'InputComponent' | 'ref'>;

/** A TextField that lifts the enclosing Sheet above the keyboard. */
export function SheetTextField({ autoFocus = false, ...fieldProps }: SheetTextFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const isSheetOpen = use(SheetOpenContext);

  // Focusing while the sheet is still off screen would displace its opening animation.
  useEffect(() => {
    if (autoFocus && isSheetOpen) inputRef.current?.focus();
  }, [autoFocus, isSheetOpen]);

  return <TextField {...fieldProps} ref={inputRef} InputComponent={BottomSheetTextInput} />;
}
