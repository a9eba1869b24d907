import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

// Each mock replaces only the native layer of a library.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
