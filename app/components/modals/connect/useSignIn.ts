import {useState, type ComponentType} from 'react';
import type {Network} from '@ninefold/core';
import {usePlatform} from '../../../lib/platform/context';
import type {SignInPageProps} from '../../../lib/platform/networkSignIn';
import {useAction, type RunningAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';

export interface OpenSignIn {
  network: Network;
  url: string;
  Page: ComponentType<SignInPageProps>;
}

interface SignIn extends RunningAction<[network: Network]> {
  /** The page to show in the app. It stays null where the system's browser is used. */
  open: OpenSignIn | null;
  close(): void;
}

/** Begins a network's sign-in; with `accountId`, as a Reconnect. */
export function useSignIn(workspaceId: string, accountId?: string): SignIn {
  const {request} = useRuntime();
  const {name, networkSignIn} = usePlatform();
  const [open, setOpen] = useState<OpenSignIn | null>(null);

  const begin = useAction(async (network: Network) => {
    const returnTo = name === 'web' ? 'browser' : 'phone';
    const {authorizeUrl: url} = await request('beginConnection', {
      workspaceId,
      network,
      accountId,
      returnTo,
    });
    const Page = networkSignIn.pageFor(network);
    if (Page) {
      setOpen({network, url, Page});
    } else {
      await networkSignIn.openInBrowser(url);
    }
  });

  return {...begin, open, close: () => setOpen(null)};
}
