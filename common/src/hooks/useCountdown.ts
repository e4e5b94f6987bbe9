import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Returns the whole seconds left until deadline, and 0 once it has passed. */
export function useCountdown(deadline: Date | string | number): number {
  const deadlineMs = new Date(deadline).getTime();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => {
      setNowMs(Date.now());
      if (Date.now() >= deadlineMs) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [deadlineMs]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
