import { configure } from '@testing-library/react-native';
import { Alert } from 'react-native';

// Each of these is native code, which Jest cannot load.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('./stand-ins/notifications'));
jest.mock('react-native-maps', () => jest.requireActual('./stand-ins/maps'));
// FlashList draws what fits its measured size, and nothing is measured here.
jest.mock('@shopify/flash-list', () => ({
  FlashList: class extends jest.requireActual('react-native').FlatList {
    scrollToTop = () => undefined;
  },
}));

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
});
