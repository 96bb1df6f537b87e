import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '@/components/core/TextField';

import { renderUi } from './renderUi';

function NoteField(props) {
  const [text, setText] = useState('');
  return <TextField label="Note" value={text} onChangeText={setText} {...props} />;
}

test('keeps and counts text beyond characterLimit', async () => {
  const user = renderUi(<NoteField characterLimit={5} />);

  await user.paste(screen.getByLabelText('Note'), 'Side door');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Side door');
  expect(screen.getByText('9 / 5')).toBeOnTheScreen();
});

test('shows and announces errorMessage', () => {
  renderUi(<NoteField errorMessage="Write a note first" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Write a note first');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Write a note first');
});
