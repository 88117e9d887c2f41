import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Drag} from './createDrag';
import {useDragState} from './dragState';

const EXPLANATION_MS = 3000;

/** Ends a locked tile's explanation in time, and a drag whose screen or grid has gone. */
export function useDragTidying({store, cancel}: Drag): void {
  const navigation = useNavigation();
  const explainedId = useDragState(store, state => state.explainedId);

  useEffect(() => {
    if (explainedId) {
      const timer = setTimeout(
        () => store.set({explainedId: null}),
        EXPLANATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [explainedId, store]);

  useEffect(() => navigation.addListener('blur', cancel), [navigation, cancel]);

  useEffect(
    () => () => {
      cancel();
      store.set({phase: 'idle', lifted: null});
    },
    [store, cancel],
  );
}
