import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { createDeferred } from './createDeferred';
import { advanceTime } from './renderApp';

/** Returns the live set of the listeners that are added to `emitter` from now on. */
function captureListeners(emitter) {
  const listeners = new Set<(event?: unknown) => unknown>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Call before `renderApp`. Like Android, the returned function calls the newest listener first. */
export function mockBackButton() {
  const listeners = captureListeners(BackHandler);
  return async function pressBack() {
    await act(() => [...listeners].reverse().some((listener) => listener()));
    await advanceTime();
  };
}

/** Call before `renderApp`. No timer runs while the returned function has the app in the background. */
export function mockAppState() {
  const listeners = captureListeners(AppState);
  const emitStatus = (status) => act(() => [...listeners].forEach((listener) => listener(status)));
  return async function suspendAppUntil(resumeTime: Date) {
    await emitStatus('background');
    jest.setSystemTime(resumeTime);
    await emitStatus('active');
    await advanceTime();
  };
}

/** Leaves the next call of `serviceMock` pending, and returns the function that resolves it. */
export function deferNextCall(serviceMock: jest.Mock) {
  const { promise, resolve } = createDeferred();
  serviceMock.mockReturnValueOnce(promise);
  return async function resolveCall(value?: unknown) {
    await act(() => resolve(value));
    await advanceTime();
  };
}
