import { useEffect, useState } from 'react';

/** Returns true once `condition` has been true without interruption for `delayMs`. */
export function useSustainedCondition(condition: boolean, delayMs: number): boolean {
  const [isSustained, setIsSustained] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setIsSustained(true), delayMs);
    return () => {
      clearTimeout(timer);
      setIsSustained(false);
    };
  }, [condition, delayMs]);
  return isSustained;
}
