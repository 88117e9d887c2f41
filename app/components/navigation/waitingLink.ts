import {useSyncExternalStore} from 'react';

let waiting: string | null = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setWaitingLink(path: string | null): void {
  waiting = path;
  listeners.forEach(listener => listener());
}

/** The link that has yet to be opened, if there is one. */
export function useWaitingLink(): string | null {
  return useSyncExternalStore(subscribe, () => waiting);
}
