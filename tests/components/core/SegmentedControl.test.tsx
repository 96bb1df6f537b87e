import { screen } from '@testing-library/react-native';

import { SegmentedControl } from '@/components/core/SegmentedControl';

import { renderUi } from './renderUi';

const onChange = jest.fn();

function renderControl() {
  const segments = [
    { value: 'all', label: 'All', count: 9 },
    { value: 'ready', label: 'Ready', count: 3 },
  ];
  return renderUi(
    <SegmentedControl label="Filter" segments={segments} value="all" onChange={onChange} />,
  );
}

test('reports the selected segment with its count', () => {
  renderControl();

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('All, 9');
});

test('passes the pressed segment’s value to onChange', async () => {
  const user = renderControl();

  await user.press(screen.getByRole('tab', { name: 'Ready, 3' }));

  expect(onChange.mock.calls).toEqual([['ready']]);
});
