/** A computer's two clocks: the time of day, which can jump, and its timers, which can't. */
export function createTestClock(start: number) {
  const timers = new Set<{ due: number; task: () => void }>();
  let uptime = 0;
  let origin = start;
  let wakeUps = 0;

  const nextTimer = (limit: number) =>
    [...timers]
      .filter(({ due }) => due <= limit)
      .sort((a, b) => a.due - b.due)[0];

  return {
    now: () => origin + uptime,
    after(ms: number, task: () => void) {
      const timer = { due: uptime + Math.max(ms, 1), task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    wakeUps: () => wakeUps,
    /** Lets time pass, with each timer firing on the way. */
    runTo(instant: number) {
      const limit = instant - origin;
      for (let timer; (timer = nextTimer(limit));) {
        timers.delete(timer);
        uptime = timer.due;
        wakeUps += 1;
        timer.task();
      }
      uptime = limit;
    },
    /** As after sleep or setting the clock: no timer has noticed. */
    jumpTo(instant: number) {
      origin = instant - uptime;
    },
  };
}
