import { AppState } from 'react-native';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 10) });
  // setAppState calls the listeners that the preset's AppState mock has recorded.
  jest.spyOn(AppState, 'addEventListener').mockClear();
});
