import { SECOND_MS } from '@poluchka/domain';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  /** A `durationSeconds` of 0 stops the countdown. */
  setDuration: (durationSeconds: number) => void;
}

/** Counts down to a deadline, so that time in the background, when timers are paused, counts too. */
export function useCountdown(): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS));
      // A tick before the effect cleanup would restart the countdown if the clock moved back.
      if (seconds === 0) clearInterval(timer);
      setRemainingSeconds(seconds);
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function setDuration(durationSeconds: number): void {
    setDeadlineMs(Date.now() + durationSeconds * SECOND_MS);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, setDuration };
}
