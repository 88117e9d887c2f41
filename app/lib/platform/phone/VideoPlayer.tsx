import type {ReactElement} from 'react';
import Video from 'react-native-video';
import type {VideoPlayerProps} from '../views';

export function VideoPlayer({
  uri,
  posterUri,
  label,
  autoPlay = false,
  onError,
  style,
}: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{uri}}
      poster={
        posterUri
          ? {source: {uri: posterUri}, resizeMode: 'contain'}
          : undefined
      }
      accessibilityLabel={label}
      paused={!autoPlay}
      muted={autoPlay}
      // Or Android stops the person's music for a video that makes no sound.
      disableFocus={autoPlay}
      repeat={autoPlay}
      controls
      resizeMode="contain"
      onError={onError}
      style={style}
    />
  );
}
