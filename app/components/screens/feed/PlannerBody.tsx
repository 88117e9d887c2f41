import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ProfilePost} from '@ninefold/core';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isPlanned, type FeedTile} from '../../../lib/services/feed/tiles';
import {useOpenPost} from '../../shared';
import {Banner, FloatingButton} from '../../ui';
import {AddDrafts} from './AddDrafts';
import {DraftStrip} from './DraftStrip';
import {useDragState} from './drag/dragState';
import {EmptyFeed} from './EmptyFeed';
import {FeedGrid} from './grid/FeedGrid';
import {GridFooter} from './GridFooter';
import {ImportedPostDialog} from './ImportedPostDialog';
import {ScheduleDraftsDialog} from './ScheduleDraftsDialog';
import type {Planner} from './usePlanner';
import {useRefresh} from './useRefresh';

interface PlannerBodyProps {
  planner: Planner;
  /** False where the screen has the button elsewhere. */
  withAddButton?: boolean;
}

/** Keeps out of a moving tile's way until it has landed. */
function AddButton({planner}: PlannerBodyProps): ReactElement | null {
  const {t} = useTranslation();
  const isAtRest = useDragState(planner.dragStore, ({lifted}) => !lifted);
  return isAtRest ? (
    <FloatingButton
      icon={faPlus}
      label={t('feed.add')}
      onPress={() => planner.setAdding(true)}
    />
  ) : null;
}

export function PlannerBody({
  planner,
  withAddButton = true,
}: PlannerBodyProps): ReactElement {
  const {t} = useTranslation();
  const openPost = useOpenPost();
  const [imported, setImported] = useState<ProfilePost | null>(null);
  const [isScheduling, setScheduling] = useState(false);
  const {account, tiles, error, more, isPreview, dragStore} = planner;
  const refresh = useRefresh(account, planner.reload);

  const open = useCallback(
    (tile: FeedTile) => {
      if (isPlanned(tile) || tile.source !== 'imported') {
        openPost({status: 'published', ...tile});
      } else {
        setImported(tile);
      }
    },
    [openPost],
  );

  return (
    <View style={styles.body}>
      <DraftStrip
        planner={planner}
        onScheduleDrafts={() => setScheduling(true)}
      />
      {tiles.length === 0 ? (
        <EmptyFeed planner={planner} refresh={refresh} />
      ) : (
        <>
          {error && error.status !== 0 && (
            <Banner
              flush
              tone="danger"
              message={error.message}
              action={{label: t('common.retry'), onPress: planner.reload}}
            />
          )}
          <FeedGrid
            key={account.id}
            tiles={tiles}
            dragStore={dragStore}
            isPreview={isPreview}
            footer={<GridFooter more={more} />}
            refreshing={refresh.isBusy}
            onRefresh={refresh.run}
            onDrop={planner.drop}
            onOpen={open}
            onEndReached={more.load}
          />
          {withAddButton && !isPreview && <AddButton planner={planner} />}
        </>
      )}
      {planner.isAdding && (
        <AddDrafts
          accountId={account.id}
          onClose={() => planner.setAdding(false)}
        />
      )}
      {isScheduling && (
        <ScheduleDraftsDialog
          account={account}
          planned={planner.planned}
          onClose={() => setScheduling(false)}
        />
      )}
      {imported && (
        <ImportedPostDialog post={imported} onClose={() => setImported(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
});
