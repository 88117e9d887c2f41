import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faCropSimple} from '@fortawesome/free-solid-svg-icons/faCropSimple';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../styles/theme';
import {Card, IconButton, Text} from '../../ui';

interface SlideToolsProps {
  index: number;
  count: number;
  onMove: (to: number) => void;
  /** Left out for a video. */
  onCrop?: () => void;
  onRemove: () => void;
}

export function SlideTools({
  index,
  count,
  onMove,
  onCrop,
  onRemove,
}: SlideToolsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card list style={styles.tools}>
      <Text variant="label" aria-live="polite" style={styles.name}>
        {t('editor.media.slide', {number: index + 1})}
      </Text>
      {count > 1 && (
        <>
          <IconButton
            icon={faArrowLeft}
            label={t('editor.media.earlier')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={faArrowRight}
            label={t('editor.media.later')}
            disabled={index === count - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
      {onCrop && (
        <IconButton
          icon={faCropSimple}
          label={t('editor.media.cropSlide')}
          onPress={onCrop}
        />
      )}
      <IconButton
        icon={faTrashCan}
        color="urgent"
        label={t('editor.media.remove')}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', alignItems: 'center', paddingRight: space.xs},
  name: {flex: 1},
});
