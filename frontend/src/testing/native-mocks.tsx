/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory runs before any import */
import type { Component as ReactComponent, PropsWithChildren, ReactElement } from 'react';

// What only a phone has. Everything else runs as it ships.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Reanimated is slow to load, so only the sheet's own test does.
jest.mock('../components/kit/DraggedSurface', () => require('../components/kit/DraggedSurface.web'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'FR' }] }));
jest.mock('expo-linking', () => ({
  createURL: (path: string) => `ridehailing://${path}`,
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./phone/system').phone;
  return {
    AFTER_FIRST_UNLOCK: 'after-first-unlock',
    getItem: (key: string): string | null => keychain.get(key) ?? null,
    getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void keychain.delete(key)),
  };
});

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./phone/libraries').appState(),
}));
jest.mock('@react-native-community/netinfo', () => require('./phone/libraries').netInfo());
jest.mock('expo-audio', () => require('./phone/libraries').audio());
jest.mock('expo-location', () => require('./phone/libraries').location());
jest.mock('expo-notifications', () => require('./phone/libraries').notifications());
jest.mock('expo-task-manager', () => require('./phone/libraries').taskManager());

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const viewNamed = (name: string): typeof ReactComponent =>
    class extends (Component as typeof ReactComponent<PropsWithChildren>) {
      fitToCoordinates = jest.fn();
      redraw = jest.fn();
      override render(): ReactElement {
        return createElement(name, this.props);
      }
    } as typeof ReactComponent;
  return {
    __esModule: true,
    default: viewNamed('MapView'),
    Marker: viewNamed('Marker'),
    Polyline: viewNamed('Polyline'),
  };
});
