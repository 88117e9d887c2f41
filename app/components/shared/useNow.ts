import {MINUTE_MS} from '@ninefold/core';
import {useEffect, useState} from 'react';

/** The present instant, renewed as each minute begins. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Math.max(Date.now(), now + 1)),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
