import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Post} from '@ninefold/core';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {colors, space} from '../../../styles/theme';
import {useTimeFormat} from '../../shared';
import {Banner, LoadingState, Text} from '../../ui';

interface HistoryLinesProps {
  post: Post;
}

export function HistoryLines({post}: HistoryLinesProps): ReactElement {
  const {t} = useTranslation();
  const {request} = useRuntime();
  const format = useTimeFormat();
  // Depends on the whole post, so that each change to it brings the new lines.
  const {data, error, reload} = useLoad(
    useCallback(
      () => request('listPostHistory', {postId: post.id}),
      [request, post],
    ),
  );
  if (!data) {
    return error ? (
      <Banner
        tone="neutral"
        message={error.message}
        action={{label: t('common.retry'), onPress: reload}}
      />
    ) : (
      <LoadingState />
    );
  }
  return (
    <View role="list" style={styles.lines}>
      {data.items.map(event => (
        <View role="listitem" key={event.id}>
          <Text variant="label">
            {t(`outcome.history.${event.kind}`, {
              context: event.actorId ? 'person' : undefined,
              name: event.actorName ?? t('outcome.history.formerMember'),
              time: format.dayAndTime(event.scheduledAt ?? event.at),
            })}
          </Text>
          {event.message ? <Text variant="small">{event.message}</Text> : null}
          <Text variant="small" color="quiet">
            {format.dayAndTime(event.at)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: space.md,
    marginLeft: space.lg,
    paddingLeft: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.line,
  },
});
