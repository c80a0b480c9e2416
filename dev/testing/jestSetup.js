import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class OpeningBottomSheet extends libraryMock.default {
    componentDidMount() {
      this.props.animatedIndex.set(0);
    }
  }
  return { __esModule: true, ...libraryMock, default: OpeningBottomSheet };
});

// The real component sets state when its font has loaded, outside act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

const LIBRARY_WARNING_PREFIXES = [
  // @react-navigation/stack triggers this deprecation warning on import, once per test file.
  'InteractionManager',
  // Views have no native tag in Jest, so react-native-sortables cannot observe its scroll view.
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
];

const printWarning = console.warn;
console.warn = (message, ...details) => {
  const isExpected = LIBRARY_WARNING_PREFIXES.some((prefix) => String(message).startsWith(prefix));
  if (!isExpected) printWarning(message, ...details);
};
