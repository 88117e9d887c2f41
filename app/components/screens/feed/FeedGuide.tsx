import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/theme';
import {Button, Card, Text} from '../../ui';

interface FeedGuideProps {
  onAdd: () => void;
}

/** Stands beside the grid where there is room. */
export function FeedGuide({onAdd}: FeedGuideProps): ReactElement {
  const {t} = useTranslation();
  const tips = [
    [t('feed.moveKind.swap'), t('feed.guide.swap')],
    [t('feed.moveKind.insert'), t('feed.guide.insert')],
    [t('feed.guide.keysTitle'), t('feed.guide.keys')],
  ];
  return (
    <View style={styles.guide}>
      <Button icon={faPlus} label={t('feed.add')} onPress={onAdd} />
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('feed.guide.title')}
        </Text>
        {tips.map(([title, words]) => (
          <View key={title}>
            <Text variant="label">{title}</Text>
            <Text variant="small" color="quiet">
              {words}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {width: 280, gap: space.lg, padding: space.lg},
});
