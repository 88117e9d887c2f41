import {useCallback, type ReactElement} from 'react';
import {loadMembers} from '../../../lib/services/sync/directory';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectIsOwner, selectMembers} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {ErrorState, LoadingState} from '../../ui';
import {ApproverList} from './ApproverList';
import {Invites} from './Invites';
import {MemberList} from './MemberList';

export function TeamPanel(): ReactElement {
  const runtime = useRuntime();
  const {id} = useWorkspace();
  const members = useAppSelector(selectMembers);
  const isOwner = useAppSelector(selectIsOwner);
  const {error, reload} = useLoad(
    useCallback(() => loadMembers(runtime, id), [runtime, id]),
  );
  if (members.length === 0) {
    return error ? (
      <ErrorState message={error.message} onRetry={reload} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <>
      <MemberList />
      {isOwner && <Invites />}
      <ApproverList />
    </>
  );
}
