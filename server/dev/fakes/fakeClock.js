/**
 * A clock that can be set. It advances with `getBaseTimeMs`; a constant function freezes it.
 */
export function createFakeClock(getBaseTimeMs = Date.now) {
  let offsetMs = 0;

  return {
    getCurrentTime: () => new Date(getBaseTimeMs() + offsetMs),

    setCurrentTime(time) {
      offsetMs = new Date(time).getTime() - getBaseTimeMs();
    },
  };
}
