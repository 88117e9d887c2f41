import type {CSSProperties, ReactElement} from 'react';
import {View} from 'react-native';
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
    <View style={style}>
      <video
        src={uri}
        poster={posterUri}
        aria-label={label}
        autoPlay={autoPlay}
        muted={autoPlay}
        loop={autoPlay}
        controls
        playsInline
        preload="metadata"
        onError={onError}
        style={fill}
      />
    </View>
  );
}

const fill: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  borderRadius: 'inherit',
};
