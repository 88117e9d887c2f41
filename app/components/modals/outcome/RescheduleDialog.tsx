import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {draftLimits, newTimesFor} from '@ninefold/core';
import {
  loadFailedAndUpcoming,
  reschedulePosts,
} from '../../../lib/services/posts/reschedulePosts';
import {useAction} from '../../../lib/services/useAction';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useWorkspace} from '../../../lib/store/hooks';
import {useTimeFormat} from '../../shared';
import {
  Banner,
  Button,
  Dialog,
  InlineError,
  LoadingState,
  Text,
  useToast,
} from '../../ui';
import {NewTimeRow} from './NewTimeRow';

interface RescheduleDialogProps {
  /** Every account's failed posts unless given. */
  accountId?: string;
  onClose: () => void;
}

/** Offers failed and missed posts the next free slots, in their order. */
export function RescheduleDialog({
  accountId,
  onClose,
}: RescheduleDialogProps): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {id: workspaceId, timezone, defaultPostingTime} = useWorkspace();
  const format = useTimeFormat();
  const toast = useToast();
  const plan = useLoad(
    useCallback(
      async () =>
        newTimesFor(
          await loadFailedAndUpcoming(runtime, workspaceId, accountId),
          {timezone, defaultPostingTime},
          Date.now(),
        ),
      [runtime, workspaceId, accountId, timezone, defaultPostingTime],
    ),
  );
  const all = plan.data ?? [];
  const moved = all.slice(0, draftLimits.postsAtOnce);
  const count = moved.length;

  const save = useAction(async () => {
    const outcome = await reschedulePosts(runtime, workspaceId, moved);
    if (outcome.state === 'refused') {
      // A toast, as showing the change at once may have closed this dialog's host.
      toast({message: outcome.error.message});
      plan.reload();
      return;
    }
    toast({
      message:
        outcome.state === 'sent'
          ? t('outcome.reschedule.done', {count})
          : t('common.waitingForConnection'),
    });
    onClose();
  });

  return (
    <Dialog
      title={t('outcome.reschedule.open')}
      message={
        plan.data &&
        (count > 0
          ? t('outcome.reschedule.message', {zone: format.zoneName})
          : t('outcome.reschedule.none'))
      }
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            label={t(count > 0 ? 'common.notNow' : 'common.close')}
            onPress={onClose}
          />
          {count > 0 && (
            <Button
              label={t('outcome.reschedule.confirm', {count})}
              busy={save.isBusy}
              onPress={save.run}
            />
          )}
        </>
      }>
      {plan.isLoading && <LoadingState />}
      {plan.error && (
        <Banner
          tone="danger"
          message={plan.error.message}
          action={{label: t('common.retry'), onPress: plan.reload}}
        />
      )}
      {save.error && <InlineError message={save.error.message} />}
      {moved.map(post => (
        <NewTimeRow key={post.id} post={post} />
      ))}
      {all.length > count && (
        <Text color="quiet">
          {t('outcome.reschedule.more', {count: all.length - count})}
        </Text>
      )}
    </Dialog>
  );
}
