import { delay } from 'es-toolkit';
import { useRef, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from './doubleTap';

/** An animation frame callback runs before its frame is drawn, so a timeout follows it. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/**
 * Runs `action` after the busy state is on screen, and ignores calls until it has finished. A failure of
 * `action` is rethrown during render, where the error boundary receives it.
 */
export function useBusyAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): [isBusy: boolean, startAction: (...actionArguments: Arguments) => void] {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const isRunningRef = useRef(false);
  if (failure) throw failure.error;

  async function runAction(actionArguments: Arguments): Promise<void> {
    isRunningRef.current = true;
    setIsBusy(true);
    const doubleTapInterval = delay(DOUBLE_TAP_INTERVAL_MS);
    await waitForNextFrame();
    await action(...actionArguments);
    // A tap made during a long synchronous action is delivered after it, before the next frame.
    await Promise.all([doubleTapInterval, waitForNextFrame()]);
    isRunningRef.current = false;
    setIsBusy(false);
  }

  function startAction(...actionArguments: Arguments): void {
    if (!isRunningRef.current) runAction(actionArguments).catch((error: unknown) => setFailure({ error }));
  }

  return [isBusy, startAction];
}
