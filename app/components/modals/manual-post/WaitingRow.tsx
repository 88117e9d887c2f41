import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Duty} from '../../../lib/store/duties';
import {useWorkspace} from '../../../lib/store/hooks';
import {PostThumbnail} from '../../shared';
import {Row} from '../../ui';
import {useHandWords} from './useHandWords';

interface WaitingRowProps {
  duty: Duty;
  onPress: () => void;
}

export function WaitingRow({
  duty: {post, account},
  onPress,
}: WaitingRowProps): ReactElement {
  const {t} = useTranslation();
  const {due, rival, snoozeEnd, workspaceName} = useHandWords(post);
  const isElsewhere = useWorkspace().id !== post.workspaceId;
  const standing =
    (rival && t('manual.waiting.claimed', {name: rival})) ??
    (snoozeEnd && t('manual.waiting.snoozed', {time: snoozeEnd})) ??
    due;
  return (
    <Row
      leading={<PostThumbnail post={post} size={44} />}
      title={`@${account.handle}`}
      subtitle={isElsewhere ? `${workspaceName} · ${standing}` : standing}
      onPress={onPress}
    />
  );
}
