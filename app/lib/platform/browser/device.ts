import type {
  Clipboard,
  Connection,
  Dragging,
  Lifecycle,
  OtherTabs,
} from '../device';

export const otherTabs: OtherTabs = {
  onStore: (key, listener) =>
    window.addEventListener(
      'storage',
      event => event.key === key && listener(),
    ),
};

// netinfo's browser version ignores these two events in Chromium.
export const connection: Connection = {
  onChange(listener) {
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
    };
  },
};

export const lifecycle: Lifecycle = {
  onForeground(listener) {
    // Returning to a tab fires both a visibility change and a focus.
    let away = document.hidden;
    const report = (event: Event): void => {
      const wasAway = away;
      away = event.type === 'blur' || document.hidden;
      if (wasAway && !away) {
        listener();
      }
    };
    window.addEventListener('blur', report);
    window.addEventListener('focus', report);
    document.addEventListener('visibilitychange', report);
    return () => {
      window.removeEventListener('blur', report);
      window.removeEventListener('focus', report);
      document.removeEventListener('visibilitychange', report);
    };
  },
};

export const clipboard: Clipboard = {
  copy: async text => navigator.clipboard.writeText(text),
};

export function createDragging(): Dragging {
  let cancelDrag: (() => void) | null = null;

  // A browser decides when a touch starts whether scrolling can be held, so
  // this listener has to be there before any drag.
  document.addEventListener(
    'touchmove',
    event => {
      if (cancelDrag && event.cancelable) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
  document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      cancelDrag?.();
    }
  });

  return {
    begin(onCancel) {
      cancelDrag = onCancel;
      return () => {
        cancelDrag = null;
      };
    },
  };
}
