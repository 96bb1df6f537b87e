import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openURL } from 'expo-linking';
import { getLocales, type Locale } from 'expo-localization';
import { AppState } from 'react-native';

import { expoAppLifecycle } from '@/device/appLifecycle';
import { expoClipboard } from '@/device/clipboard';
import { readDeviceInfo } from '@/device/deviceInfo';
import { expoLinks } from '@/device/links';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('canOpenUrl is false for an undeclared scheme', async () => {
  jest.mocked(canOpenURL).mockRejectedValue(new Error('Scheme is not declared'));

  expect(await expoLinks.canOpenUrl('waze://')).toBe(false);
});

test('openUrl is false when no app handles the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

  expect(await expoLinks.openUrl('geo:0,0')).toBe(false);
});

test('copyText rejects when the clipboard refuses the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(expoClipboard.copyText('120 Main St')).rejects.toThrow('clipboard write failed');
});

test.each([
  ['us', 'mile'],
  ['uk', 'mile'],
  ['metric', 'kilometer'],
  [null, 'kilometer'],
])('measurement system %s gives the distance unit %s', (measurementSystem, distanceUnit) => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-GB', measurementSystem } as Locale]);

  expect(readDeviceInfo()).toMatchObject({ locale: 'en-GB', distanceUnit });
});

test('onForeground ignores the inactive and background states', () => {
  const listener = jest.fn();
  expoAppLifecycle.onForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});
