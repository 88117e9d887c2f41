import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {mediaInUseSchema} from '@ninefold/core';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {asApiError} from '../../../lib/api/failures';
import {useMediaItems} from '../../../lib/services/media/useMediaItems';
import {useAction} from '../../../lib/services/useAction';
import type {Loading} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useWorkspace} from '../../../lib/store/hooks';
import {mediaDeleted} from '../../../lib/store/media';
import type {RootScreenProps} from '../../../types/navigation';
import {useTimeFormat} from '../../shared';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  ModalFrame,
  useConfirm,
  useToast,
} from '../../ui';
import {LabelField} from './LabelField';
import {MediaView} from './MediaView';
import {PostsInTheWay, type Blockers} from './PostsInTheWay';

function Absent({isLoading, error, reload}: Loading): ReactElement {
  const {t} = useTranslation();
  if (isLoading) {
    return <LoadingState />;
  }
  // A mistyped link is refused as bad input.
  return error && error.status !== 400 ? (
    <ErrorState message={error.message} onRetry={reload} />
  ) : (
    <EmptyState
      icon={faImage}
      title={t('library.preview.goneTitle')}
      message={t('library.preview.goneMessage')}
    />
  );
}

export function MediaPreviewModal({
  navigation,
  route,
}: RootScreenProps<'MediaPreview'>): ReactElement {
  const {t} = useTranslation();
  const {mediaId} = route.params;
  const {request, store} = useRuntime();
  const format = useTimeFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const body = useRef<ScrollView>(null);
  const [blockers, setBlockers] = useState<Blockers>();
  const [isDeleted, setDeleted] = useState(false);
  const {items, ...loading} = useMediaItems(useWorkspace().id, [mediaId]);
  const [item] = items;

  const deletion = useAction(async () => {
    const error = await request('deleteMedia', {mediaId}).then(
      () => null,
      asApiError,
    );
    if (!error || error.status === 404) {
      store.dispatch(mediaDeleted(mediaId));
      setDeleted(true);
      toast({message: t('library.preview.deleted')});
    } else if (error.status === 409) {
      setBlockers(mediaInUseSchema.parse(error.details));
      body.current?.scrollTo({y: 0});
    } else {
      throw error;
    }
  });

  // Closes once the label's field has gone, since that would try to save on the way out.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (!item) {
    return (
      <ModalFrame
        title={t('library.preview.title')}
        onClose={navigation.goBack}>
        {!isDeleted && <Absent {...loading} />}
      </ModalFrame>
    );
  }

  const question = {
    title: t(`library.preview.deleteTitle.${item.type}`),
    message: t('library.preview.deleteMessage'),
    confirmLabel: t('common.delete'),
    destructive: true,
  };
  return (
    <ModalFrame
      title={item.label || t(`library.type.${item.type}`)}
      subtitle={t('library.preview.added', {
        when: format.dayAndTime(item.createdAt),
      })}
      onClose={navigation.goBack}
      scrollRef={body}
      notices={
        deletion.error && (
          <Banner flush tone="danger" message={deletion.error.message} />
        )
      }
      footer={
        <>
          <Button
            variant="dangerLink"
            icon={faTrashCan}
            label={t('common.delete')}
            busy={deletion.isBusy}
            onPress={async () => (await confirm(question)) && deletion.run()}
          />
          <Button
            grow
            label={t('common.createPost')}
            onPress={() => navigation.replace('Editor', {mediaIds: [mediaId]})}
          />
        </>
      }>
      {blockers && (
        <PostsInTheWay {...blockers} onDismiss={() => setBlockers(undefined)} />
      )}
      <MediaView item={item} />
      <LabelField key={item.id} item={item} />
    </ModalFrame>
  );
}
