import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { useInitialKeyboardHeight } from './useInitialKeyboardHeight';

const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 300 };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(endCoordinates);
});

afterEach(() => jest.restoreAllMocks());

test('returns the height of a keyboard that is open at mount', () => {
  expect(renderHook(useInitialKeyboardHeight).result.current).toBe(300);
});

test.each(['keyboardDidShow', 'keyboardDidHide'])('returns 0 after %s', eventName => {
  const { result } = renderHook(useInitialKeyboardHeight);
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  expect(result.current).toBe(0);
});

test('returns 0 on iOS, which sends an event for each focused input', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(renderHook(useInitialKeyboardHeight).result.current).toBe(0);
});
