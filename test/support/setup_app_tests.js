import '@shopify/flash-list/jestSetup';
import {assertNoConsoleOutput, captureConsoleOutput} from './console_output';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(captureConsoleOutput);
afterEach(assertNoConsoleOutput);
