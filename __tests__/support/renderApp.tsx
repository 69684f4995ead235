import { AppState, Dimensions } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS, writeSettings } from '@/services/settingsRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import { createFakeServices } from './createFakeServices';
import { App } from '../../App';

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** Long enough for a sheet to close and for storage promises to resolve. */
const SETTLE_MS = 150;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 13, 12) });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

export const advanceTime = (durationMs = SETTLE_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const emitAppState = status =>
  act(async () => appStateListeners.forEach(listener => listener(status)));

export const resizeWindow = size =>
  act(async () => {
    const metrics = { ...size, scale: 2, fontScale: 1 };
    Dimensions.set({ window: metrics, screen: metrics });
  });

/** Presses the one element with `role` and accessible `name`. */
export const press = async (name, role = 'button') => {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await advanceTime();
};

/** Launches the app. Pass an earlier launch's `services` to restart it. */
export const renderApp = async ({
  services = createFakeServices(),
  settings = undefined,
  windowSize = PORTRAIT,
} = {}) => {
  if (settings) {
    await createRecordStore(services.storage).runTransaction(transaction =>
      writeSettings(transaction, { ...DEFAULT_SETTINGS, ...settings }),
    );
  }
  await resizeWindow(windowSize);
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
};

export const restartApp = async services => {
  screen.unmount();
  await renderApp({ services });
};
