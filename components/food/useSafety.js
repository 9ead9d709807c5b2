import { checkSafety } from '@bilberry/domain/safety/checkSafety.js';
import { useMemo } from 'react';
import { useAppState } from '../../contexts/AppContext.js';

/** Judges a food against today's profile, however old the food is. */
export function useSafety(food) {
  const profile = useAppState((state) => state.profile);
  return useMemo(() => checkSafety(food, profile), [food, profile]);
}
