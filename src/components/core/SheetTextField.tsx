import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { TextField, type TextFieldProps } from './TextField';

/** A TextField that lifts the enclosing Sheet above the keyboard. */
export function SheetTextField(props: Omit<TextFieldProps, 'InputComponent'>) {
  return <TextField {...props} InputComponent={BottomSheetTextInput} />;
}
