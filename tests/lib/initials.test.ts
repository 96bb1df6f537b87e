import { getInitials } from '@/lib/initials';

test.each([
  ['Dana Whitfield', 'DW'],
  ['  maría  de la cruz ', 'MC'],
  ['Cher', 'C'],
  ['Nguyễn Thị Ánh'.normalize('NFD'), 'NÁ'],
  ['Lee (weekends) 🚚', 'LW'],
  ['42', ''],
])('the initials of %p are %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
