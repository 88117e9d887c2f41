import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui';
import {useWaiting} from './useWaitingCount';

interface DoneFooterProps {
  onClose: () => void;
  onNext: (postId: string) => void;
}

export function DoneFooter({onClose, onNext}: DoneFooterProps): ReactElement {
  const {t} = useTranslation();
  const waiting = useWaiting();
  const [next] = waiting;
  return (
    <>
      <Button
        grow={!next}
        variant={next ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={onClose}
      />
      {next && (
        <Button
          grow
          label={t('manual.outcome.next', {count: waiting.length})}
          onPress={() => onNext(next.post.id)}
        />
      )}
    </>
  );
}
