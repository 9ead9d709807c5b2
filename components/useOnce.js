import { useRef } from 'react';

/** Wraps an action that ends a screen, so that a double tap runs it once. If it fails, it may run again. */
export function useOnce(action) {
  const hasRun = useRef(false);
  return async (input) => {
    if (hasRun.current) return;
    hasRun.current = true;
    hasRun.current = Boolean(await action(input));
  };
}
