// Registers its matchers and its cleanup hook, which a lazy import would do too late.
import '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetAdapters } from './fakeAdapters';
import { resetChatServer } from './fakeChatServer';
import { resetDevice } from './fakeDevice';
import { mockServer } from './mockServer';

// Each test starts on this Friday morning. The `findBy` and `waitFor` utilities advance the timers.
const TEST_START_TIME = new Date('2027-05-14T10:00:00+09:00');

// React's development build captures a stack trace per element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

beforeEach(async () => {
  jest.useFakeTimers({ now: TEST_START_TIME });
  jest.clearAllMocks();
  mockServer.reset();
  resetChatServer();
  resetAdapters();
  resetDevice();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
