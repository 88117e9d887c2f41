import {faAlignLeft} from '@fortawesome/free-solid-svg-icons/faAlignLeft';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import type {Post, PostFormat} from '@ninefold/core';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useRuntime} from '../../lib/services/useRuntime';
import {selectSyncRound} from '../../lib/store/connection';
import {useAppSelector} from '../../lib/store/hooks';
import type {RootState} from '../../lib/store/store';
import {colors, radius} from '../../styles/theme';
import {Icon, type IconDefinition} from '../ui';

interface ThumbnailProps {
  uri?: string | null;
  /** Stands in where there is no picture, or it cannot be loaded. */
  icon?: IconDefinition;
  /** Gives the size. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Thumbnail({
  uri,
  icon = faImage,
  style,
  children,
}: ThumbnailProps): ReactElement {
  const {store} = useRuntime();
  // Each sync is a new try, so a picture that failed offline comes with the connection.
  const selectTry = (state: RootState): string =>
    `${selectSyncRound(state)} ${uri}`;
  const [failedTry, setFailedTry] = useState<string>();
  const hasFailed = useAppSelector(state => selectTry(state) === failedTry);
  return (
    <View style={[styles.frame, style]}>
      {uri && !hasFailed ? (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode="cover"
          onError={() => setFailedTry(selectTry(store.getState()))}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={icon} size={14} color="quiet" />
      )}
      {children}
    </View>
  );
}

const formatIcons: Partial<Record<PostFormat, IconDefinition>> = {
  carousel: faClone,
  video: faPlay,
};
const leastSizeForMark = 40;

interface PostThumbnailProps {
  post: Pick<Post, 'thumbUrl' | 'format'>;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function PostThumbnail({
  post,
  size,
  style,
}: PostThumbnailProps): ReactElement {
  const mark = size >= leastSizeForMark && formatIcons[post.format];
  return (
    <Thumbnail
      uri={post.thumbUrl}
      icon={post.format === 'text' ? faAlignLeft : faImage}
      style={[{width: size, height: size}, style]}>
      {mark && (
        <View style={styles.mark}>
          <Icon icon={mark} size={9} color="inverse" />
        </View>
      )}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  mark: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
