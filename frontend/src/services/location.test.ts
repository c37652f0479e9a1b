import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { useDeviceLocation } from '../store/device-location';
import { startLocating } from './location';

const watch = jest.mocked(Location.watchPositionAsync);

async function returnToApp() {
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await jest.advanceTimersByTimeAsync(0);
}

test('a watch that fails drops its reading, and starts again without a dialog once location is back on', async () => {
  jest.useFakeTimers();
  startLocating();
  await jest.advanceTimersByTimeAsync(0);
  watch.mock.lastCall![2]!('Location services are disabled');
  expect(useDeviceLocation.getState()).toMatchObject({ access: 'no-signal', fix: null });

  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  await returnToApp();
  expect(watch).toHaveBeenCalledTimes(1);

  await returnToApp();
  expect(useDeviceLocation.getState().access).toBe('granted');
  expect(watch.mock.lastCall![0].mayShowUserSettingsDialog).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
