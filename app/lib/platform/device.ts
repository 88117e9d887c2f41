export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface OtherTabs {
  /** Another tab of this browser changed what is stored under the key. */
  onStore(key: string, listener: () => void): void;
}

export interface Connection {
  /** Tells the present state soon after subscribing, then each change. */
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** The person came back from another app, tab or window. */
  onForeground(listener: () => void): Unsubscribe;
}

export interface Background {
  /**
   * Runs the task whenever the system wakes the app, which it never promises
   * and a browser never does. Call it once, while the entry file loads.
   */
  onWake(task: () => Promise<void>): void;
}

export interface Clock {
  uses24Hours(): boolean;
}

export interface Clipboard {
  /** Rejects when the browser refuses, as it does without a tap. */
  copy(text: string): Promise<void>;
}

export interface Dragging {
  /**
   * Until the returned function is called, the page does not scroll under the
   * finger, and Escape (Back on Android) calls `onCancel`.
   */
  begin(onCancel: () => void): Unsubscribe;
}
