import {useRef, type DragEvent, type ReactElement} from 'react';
import {View} from 'react-native';
import type {DropZoneProps} from '../mediaSources';
import {holdFiles} from './files';

/** Ignores dragged text and links, and stops the browser opening a file. */
function forFiles(handle?: (event: DragEvent) => void) {
  return (event: DragEvent): void => {
    if (event.dataTransfer.types.includes('Files')) {
      event.preventDefault();
      handle?.(event);
    }
  };
}

export function DropZone({
  onFiles,
  onHoverChange,
  style,
  children,
}: DropZoneProps): ReactElement {
  // Enter and leave fire for each child that the pointer crosses.
  const depth = useRef(0);
  const setDepth = (next: number): void => {
    depth.current = Math.max(0, next);
    onHoverChange(next > 0);
  };

  return (
    <div
      style={noBox}
      onDragEnter={forFiles(() => setDepth(depth.current + 1))}
      onDragLeave={forFiles(() => setDepth(depth.current - 1))}
      onDragOver={forFiles()}
      onDrop={forFiles(event => {
        setDepth(0);
        onFiles(holdFiles(event.dataTransfer.files));
      })}>
      <View style={style}>{children}</View>
    </div>
  );
}

const noBox = {display: 'contents'};
