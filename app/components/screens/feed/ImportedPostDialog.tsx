import type {ProfilePost} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {networkIcons, Thumbnail, useTimeFormat} from '../../shared';
import {Button, ModalFrame, Text} from '../../ui';

interface ImportedPostDialogProps {
  post: ProfilePost;
  onClose: () => void;
}

export function ImportedPostDialog({
  post,
  onClose,
}: ImportedPostDialogProps): ReactElement {
  const {t} = useTranslation();
  const {dayAndTime} = useTimeFormat();
  const {permalink, caption} = post;
  return (
    <ModalFrame
      title={t('feed.imported.title')}
      subtitle={dayAndTime(post.publishedAt)}
      onClose={onClose}
      width={420}
      footer={
        permalink ? (
          <Button
            grow
            icon={networkIcons.photo}
            label={t('feed.imported.open')}
            onPress={() => Linking.openURL(permalink)}
          />
        ) : undefined
      }>
      <Thumbnail uri={post.thumbUrl} style={styles.picture} />
      <Text selectable color={caption ? 'text' : 'quiet'}>
        {caption || t('common.noCaption')}
      </Text>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  picture: {width: '100%', aspectRatio: 4 / 5},
});
