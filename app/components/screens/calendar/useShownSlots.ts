import {useState} from 'react';
import {usePlan} from './plan';
import {morningSlot, slotOf, slots} from './slots';

/** The slots of these days, with the empty night folded away until it is asked for. */
export function useShownSlots(days: string[]): {
  shown: string[];
  unfold?: () => void;
} {
  const {entriesOn} = usePlan();
  const [unfolded, setUnfolded] = useState(false);
  const [earliest = morningSlot] = [
    morningSlot,
    ...days.flatMap(day => entriesOn(day)[0]?.time ?? []),
  ].sort();
  const shown = unfolded
    ? slots
    : slots.filter(slot => slot >= slotOf(earliest));
  return {
    shown,
    unfold: shown.length < slots.length ? () => setUnfolded(true) : undefined,
  };
}
