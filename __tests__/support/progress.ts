import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from './createFakeServices';
import { createDevice } from './history';
import { press, renderApp } from './renderApp';

const CHART_WIDTH = 300;

/** Launches the app, on the free tier, after storing `attempts`. */
export const launchWithAttempts = async (attempts, noteOutcomes = []) => {
  const services = createFakeServices();
  await createDevice(services.storage).saveAttempts(attempts, noteOutcomes);
  return renderApp({ services });
};

export const openProgress = () => press('Progress', 'tab');

export const getChart = () => screen.getByRole('adjustable');

/** Touches the chart at `fraction` of its width. */
export const touchChart = async fraction => {
  await act(async () =>
    getChart().props.onLayout({
      nativeEvent: { layout: { width: CHART_WIDTH } },
    }),
  );
  await act(async () =>
    fireEvent(getChart(), 'responderGrant', {
      nativeEvent: { locationX: fraction * CHART_WIDTH },
    }),
  );
};
