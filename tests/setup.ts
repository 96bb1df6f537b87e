import 'react-native-gesture-handler/jestSetup';

// The drawer reads this deprecated export when it loads, and React Native's getter logs a warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: undefined,
});

// expo-router's testing library installs Reanimated's mock too, so the missing hook is added there.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// The library's own mock never calls onClose.
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheet extends libraryMock.default {
    forceClose() {
      this.props.onClose();
    }
  }
  return { ...libraryMock, __esModule: true, default: BottomSheet };
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// LegendList renders no row before it has measured its layout, and Jest computes no layout.
jest.mock('@legendapp/list/react-native', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  const defaultProps = { initialNumToRender: 20, onScrollToIndexFailed: () => {} };
  return { LegendList: (props) => createElement(FlatList, { ...defaultProps, ...props }) };
});

// An icon whose font is not loaded sets its state after the test has ended.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
