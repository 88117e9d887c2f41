import {useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {Workspace} from '@ninefold/core';
import {selectWorkspace} from './directory';
import type {RootState} from './store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch;

/** The workspace in use, for screens that exist only inside one. */
export function useWorkspace(): Workspace {
  const workspace = useAppSelector(selectWorkspace);
  // A screen may be drawn once more on its way out, after the workspace has gone.
  const last = useRef(workspace);
  last.current = workspace ?? last.current;
  if (!last.current) {
    throw new Error('This screen needs a workspace.');
  }
  return last.current;
}
