import type {ComponentType} from 'react';

export interface SignInPageProps {
  url: string;
  /** The page went to `ninefold://connect?a=b`; `path` is `/connect?a=b`. */
  onReturn(path: string): void;
  /** The page could not be loaded. */
  onError(): void;
}

export interface NetworkSignIn {
  /**
   * The in-app browser for a network's sign-in, or null where only
   * `openInBrowser` works: for Meta on Android, and on a computer.
   */
  pageFor(
    network: 'photo' | 'shorttext',
  ): ComponentType<SignInPageProps> | null;
  /**
   * Leaves the app, which the server's last redirect opens again: by a
   * `ninefold://` link on a phone, and under `/app/` in a browser's own tab.
   */
  openInBrowser(url: string): Promise<void>;
}
