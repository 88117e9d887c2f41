import type {HandInputs} from '@ninefold/core';
import {useState} from 'react';
import {asApiError} from '../../../lib/api/failures';
import {
  sendHandAction,
  type QueuedAction,
} from '../../../lib/services/reminders/handWrites';
import {useRuntime} from '../../../lib/services/useRuntime';
import type {Scene} from './scene';

/** Resolves to whether the action stands. */
export type Act = <Name extends QueuedAction>(
  name: Name,
  values: HandInputs[Name],
) => Promise<boolean>;

export function useHandActions(scene: Scene): {
  act: Act;
  refusal: string | null;
} {
  const runtime = useRuntime();
  const [refusal, setRefusal] = useState<string | null>(null);
  const act: Act = async (name, values) => {
    setRefusal(null);
    try {
      await sendHandAction(runtime, scene, name, values);
      return true;
    } catch (error) {
      setRefusal(asApiError(error).message);
      return false;
    }
  };
  return {act, refusal};
}
