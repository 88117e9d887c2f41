import type {Post} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/theme';
import {PostCard} from '../../shared';
import {Button, Text, useLayout} from '../../ui';
import {DraftChip} from './DraftChip';

const mostShown = 10;

interface UndatedDraftsProps {
  drafts: Post[];
}

/** No day can show these: a list under a phone's agenda, a shelf under a wide grid. */
export function UndatedDrafts({
  drafts,
}: UndatedDraftsProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {wide} = useLayout();
  if (drafts.length === 0) {
    return null;
  }
  const Draft = wide ? DraftChip : PostCard;
  const cards = (
    <>
      {drafts.slice(0, mostShown).map(post => (
        <Draft key={post.id} post={post} />
      ))}
      {drafts.length > mostShown && (
        <Button
          variant="link"
          label={t('calendar.allDrafts', {count: drafts.length})}
          onPress={() => navigation.navigate('Tabs', {screen: 'Feed'})}
        />
      )}
    </>
  );
  return (
    <View style={[styles.spaced, wide ? styles.shelf : styles.list]}>
      <Text
        variant={wide ? 'label' : 'heading'}
        role="heading"
        aria-level={2}
        style={wide && styles.shelfName}>
        {t('calendar.undated')}
      </Text>
      {wide ? (
        <ScrollView horizontal contentContainerStyle={styles.spaced}>
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: {gap: space.sm},
  list: {marginTop: space.xl},
  shelf: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  shelfName: {maxWidth: 96},
});
