export const DOUBLE_TAP_INTERVAL_MS = 300;

const MAX_DOUBLE_TAP_DISTANCE = 24;

type Position = { pageX: number; pageY: number };

// One record for the whole app, since the two taps land on different controls when the first changes the screen.
let previousTap: (Position & { timeMs: number }) | null = null;

/** Records a tap, and returns true when it is the second of a double tap. */
export function recordTap({ pageX, pageY }: Position): boolean {
  const timeMs = Date.now();
  const firstTap = previousTap;
  previousTap = { pageX, pageY, timeMs };
  if (!firstTap) return false;
  const elapsedMs = timeMs - firstTap.timeMs;
  const distance = Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY);
  return elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS && distance < MAX_DOUBLE_TAP_DISTANCE;
}
