import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Returns the whole seconds left until deadlineMs on clock, and 0 once it has passed. */
export function useCountdown(deadlineMs: number, clock: { now(): number } = Date): number {
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => {
      setNowMs(clock.now());
      if (clock.now() >= deadlineMs) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadlineMs, clock]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
