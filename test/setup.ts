import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';
import { phone } from './fakes/phoneFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/phoneFiles').library);
jest.mock('@react-native-documents/picker', () => require('./fakes/phoneTransfer').picker);
jest.mock('react-native-share', () => require('./fakes/phoneTransfer').share);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
// An en-US phone that uses dollars. Its functions are `jest.fn`s, so a test can change that.
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(async () => {
  phone.reset(Platform.OS as 'ios' | 'android');
  // The library's mock is always in Paris.
  require('react-native-localize').getTimeZone.mockImplementation(
    () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const { createAsyncStorage } = require('@react-native-async-storage/async-storage');
  await createAsyncStorage('card-shop-point').clear();
});

// React reports an update outside `act`, and its other complaints, only in the log.
const complaints = jest.spyOn(console, 'error');
afterEach(() => {
  const logged = complaints.mock.calls.splice(0).map(([message]) => String(message));
  if (logged.length > 0) throw new Error(`Logged as an error: ${logged.join('\n')}`);
});
