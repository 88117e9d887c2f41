import type {MediaFilter, MediaItem} from '@ninefold/core';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLibrary} from '../../../lib/services/media/useLibrary';
import {selectIsOnline} from '../../../lib/store/connection';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {selectUploads, type PendingUpload} from '../../../lib/store/uploads';
import {Banner, LoadingState, useLayout} from '../../ui';
import {EmptyLibrary} from './EmptyLibrary';
import {MediaTile} from './MediaTile';
import {UploadTile} from './UploadTile';

type Tile = MediaItem | PendingUpload;

const LEAST_COLUMNS = 3;
const TILE_WIDTH = 170;

const isUpload = (tile: Tile): tile is PendingUpload => 'stage' in tile;

/** Uploads, then items, each newest first. An upload stands for its item until it leaves. */
function useTiles(items: MediaItem[]): Tile[] {
  const workspaceId = useWorkspace().id;
  const all = useAppSelector(selectUploads);
  return useMemo(() => {
    const uploads = all
      .filter(upload => upload.workspaceId === workspaceId)
      .reverse();
    const pending = new Set(uploads.map(({id}) => id));
    return [
      ...uploads,
      ...items.filter(({uploadId}) => !uploadId || !pending.has(uploadId)),
    ];
  }, [all, items, workspaceId]);
}

interface MediaGridProps {
  filter: MediaFilter;
  /** Ids of items and uploads, in order. Left out where tiles open instead. */
  picks?: string[];
  onPressItem: (item: MediaItem) => void;
  onShowAll: () => void;
  onUpload: () => void;
}

export function MediaGrid({
  filter,
  picks,
  onPressItem,
  ...ways
}: MediaGridProps): ReactElement {
  const {t} = useTranslation();
  const library = useLibrary(filter);
  const tiles = useTiles(library.items);
  const isOnline = useAppSelector(selectIsOnline);
  const [width, setWidth] = useState(useLayout().width);
  const list = useRef<FlashListRef<Tile>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  function renderTile({item: tile}: {item: Tile}): ReactElement {
    const pickNumber = picks && picks.indexOf(tile.id) + 1;
    return isUpload(tile) ? (
      <UploadTile upload={tile} pickNumber={pickNumber} />
    ) : (
      <MediaTile item={tile} pickNumber={pickNumber} onPress={onPressItem} />
    );
  }

  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {tiles.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.empty}>
          <EmptyLibrary loading={library} filter={filter} {...ways} />
        </ScrollView>
      ) : (
        <>
          {library.error && isOnline && (
            <Banner
              flush
              tone="danger"
              message={library.error.message}
              action={{label: t('common.retry'), onPress: library.reload}}
            />
          )}
          <FlashList
            ref={list}
            data={tiles}
            numColumns={Math.max(LEAST_COLUMNS, Math.round(width / TILE_WIDTH))}
            keyExtractor={({id}) => id}
            getItemType={tile => (isUpload(tile) ? 'upload' : 'item')}
            renderItem={renderTile}
            // New tiles come in at the top, where holding the position would hide them.
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            onEndReached={library.loadMore}
            onEndReachedThreshold={1}
            ListFooterComponent={
              library.hasMore && !library.error ? <LoadingState /> : null
            }
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  empty: {flexGrow: 1},
});
