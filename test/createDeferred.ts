import { noop } from 'es-toolkit';

/** Returns a promise that stays pending until the test settles it. */
export function createDeferred() {
  let resolve: (value?: unknown) => void = noop;
  let reject: (error: unknown) => void = noop;
  const promise = new Promise((onResolve, onReject) => {
    resolve = onResolve;
    reject = onReject;
  });
  return { promise, resolve, reject };
}
