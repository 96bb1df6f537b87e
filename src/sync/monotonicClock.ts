/** Smaller differences between the two clocks are rounding. */
const MIN_SLEEP_DURATION_MS = 10;

let lastClockOffsetMs = Infinity;
let totalSleepDurationMs = 0;

/**
 * The clock for deadlines. Setting the phone's time back does not stall it, and it keeps counting
 * while the phone sleeps, when `performance.now` stops and only `Date.now` advances.
 */
export function getMonotonicTimeMs(): number {
  const awakeTimeMs = performance.now();
  const clockOffsetMs = Date.now() - awakeTimeMs;
  const sleepDurationMs = clockOffsetMs - lastClockOffsetMs;
  if (sleepDurationMs >= MIN_SLEEP_DURATION_MS) totalSleepDurationMs += sleepDurationMs;
  lastClockOffsetMs = clockOffsetMs;
  return awakeTimeMs + totalSleepDurationMs;
}
