import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestServices, type ServiceOptions, type TestServices } from './testServices';

/** Longer than any animation or busy state, and shorter than a toast. */
const UI_SETTLE_TIME_MS = 400;

export async function advanceTime(durationMs = UI_SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services: TestServices) {
  await render(<App services={services} />);
  await advanceTime();
}

/** Renders the whole app on in-memory services, and returns them. The clock starts on 12 January 2027 at 19:05. */
export async function renderApp(options: ServiceOptions = {}) {
  const services = createTestServices(options);
  await mountApp(services);
  return services;
}

/** Starts the app again with an empty memory and the same storage. */
export async function restartApp(services: TestServices) {
  await screen.unmount();
  await mountApp(services);
}
