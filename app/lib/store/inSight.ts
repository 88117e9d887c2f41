import {createContext, useContext} from 'react';
import {useAppSelector} from './hooks';
import type {RootState} from './store';

/** False in a tab that stays mounted behind the one in use. */
export const InSightContext = createContext(true);

const asBefore = (): boolean => true;

/** Like `useAppSelector`, but a tab that is out of sight catches up only when it is shown. */
export function useSelectorInSight<Value>(
  select: (state: RootState) => Value,
): Value {
  return useAppSelector(
    select,
    useContext(InSightContext) ? Object.is : asBefore,
  );
}
