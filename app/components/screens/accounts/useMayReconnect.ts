import {mayReconnect, type SocialAccount} from '@ninefold/core';
import {selectWorkspaces} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser} from '../../../lib/store/session';

/** Judged in the account's own workspace: a push or a mailed link can lead to any of them. */
export function useMayReconnect(account: SocialAccount): boolean {
  const userId = useAppSelector(selectUser)?.id ?? '';
  const workspace = useAppSelector(selectWorkspaces)?.find(
    ({id}) => id === account.workspaceId,
  );
  return mayReconnect(account, {
    userId,
    role: workspace?.ownerId === userId ? 'owner' : 'member',
  });
}
