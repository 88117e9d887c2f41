import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {usePlatform} from '../../../../lib/platform/context';
import {
  isPlanned,
  lockOf,
  type FeedTile,
} from '../../../../lib/services/feed/tiles';
import {colors} from '../../../../styles/theme';
import {useNow, useTimeFormat} from '../../../shared';
import {createDrag, type Surface} from '../drag/createDrag';
import type {DragStore} from '../drag/dragState';
import {COLUMNS} from '../drag/geometry';
import {useDragGesture} from '../drag/useDragGesture';
import {useDragTidying} from '../drag/useDragTidying';
import {dropCarried} from '../drag/withoutPointer';
import {CellContext, GlidingCell} from './GlidingCell';
import {LiftedTile} from './LiftedTile';
import {Tile} from './Tile';

interface FeedGridProps extends Pick<Surface, 'tiles' | 'onDrop'> {
  dragStore: DragStore;
  isPreview: boolean;
  footer: ReactElement;
  refreshing: boolean;
  onRefresh: () => void;
  onOpen: (tile: FeedTile) => void;
  onEndReached: () => void;
}

// Left on, the list would scroll after the first visible tile whenever that one is moved.
const unanchored = {disabled: true};
const NARROW_BELOW = 375;
const idOf = ({id}: FeedTile): string => id;

export function FeedGrid({
  tiles,
  dragStore,
  isPreview,
  footer,
  onDrop,
  onOpen,
  ...listProps
}: FeedGridProps): ReactElement {
  const {dragging} = usePlatform();
  const format = useTimeFormat();
  const now = useNow();
  const today = format.wall(now).day;
  const [isNarrow, setNarrow] = useState(false);
  const list = useRef<FlashListRef<FeedTile>>(null);
  const latest = useRef({tiles, onDrop});
  latest.current = {tiles, onDrop};
  const [drag] = useState(() =>
    createDrag(dragStore, dragging, () => ({
      ...latest.current,
      list: list.current,
    })),
  );
  const {gesture, isPanning} = useDragGesture(drag);
  useDragTidying(drag);

  // Drafts that were just added here, and that the server has yet to number, come into view.
  const [top] = tiles;
  const addedId = top && isPlanned(top) && top.version === 0 ? top.id : null;
  useEffect(() => {
    if (addedId) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [addedId]);

  const press = useCallback(
    (tile: FeedTile) => {
      if (!isPanning() && !dropCarried(drag, tile)) {
        onOpen(tile);
      }
    },
    [drag, isPanning, onOpen],
  );

  const drawTile = useCallback(
    ({item}: {item: FeedTile}) => (
      <Tile
        tile={item}
        lock={lockOf(item, now)}
        drag={drag}
        format={format}
        today={today}
        isNarrow={isNarrow}
        isPreview={isPreview}
        onPress={press}
      />
    ),
    [now, drag, format, today, isNarrow, isPreview, press],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="feed-grid"
        style={styles.grid}
        onLayout={({nativeEvent}) =>
          setNarrow(nativeEvent.layout.width < NARROW_BELOW)
        }>
        <CellContext value={drag}>
          <FlashList
            ref={list}
            data={tiles}
            numColumns={COLUMNS}
            keyExtractor={idOf}
            renderItem={drawTile}
            CellRendererComponent={GlidingCell}
            ListFooterComponent={footer}
            maintainVisibleContentPosition={unanchored}
            onScroll={drag.scrolled}
            scrollEventThrottle={16}
            onEndReachedThreshold={1}
            {...listProps}
          />
        </CellContext>
        <LiftedTile drag={drag} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, overflow: 'hidden', backgroundColor: colors.card},
});
