// Everything that Jest can fake, except Date.
const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** `Date` runs on from `startTime` until `jest.useRealTimers()`. Timers stay real. */
export function startClockAt(startTime) {
  jest.useFakeTimers({
    now: startTime,
    advanceTimers: true,
    doNotFake: TIMER_APIS,
  });
}
