/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory runs before any import */
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { GestureRoot } from './DraggedSurface';
import { Sheet } from './Sheet';

jest.unmock('./DraggedSurface');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

const WINDOW_HEIGHT = Dimensions.get('window').height;

function shareOfWindow() {
  return (getAnimatedStyle(screen.getByTestId('sheet')).maxHeight as number) / WINDOW_HEIGHT;
}

test.each([
  ['a short, slow pull goes back', 0.05, 0, 0.5],
  ['a long pull down lowers it', 0.2, 0, 0.24],
  ['a pull past the top stops there', -0.9, 0, 0.92],
  ['a short flick up reaches the next stop', -0.05, -2000, 0.92],
])('on a phone, %s', async (_, pulledShare, velocityY, settledShare) => {
  jest.useFakeTimers();
  render(<Sheet>{null}</Sheet>, { wrapper: GestureRoot });
  fireEvent(screen.getByTestId('sheet'), 'layout', {
    nativeEvent: { layout: { height: WINDOW_HEIGHT / 2 } },
  });

  const translationY = pulledShare * WINDOW_HEIGHT;
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    {},
    {},
    { translationY },
    { translationY, velocityY },
  ]);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(shareOfWindow()).toBeCloseTo(settledShare);
});
