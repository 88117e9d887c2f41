import {
  cropArea,
  cropShapes,
  hasShape,
  nearestShape,
  type CropShape,
  type MediaItem,
} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/theme';
import {Banner, Button, ModalFrame, ProgressBar, Segmented} from '../../ui';
import {Stage} from '../media-preview/Stage';
import {CropFrame} from './CropFrame';
import {PhotoStrip} from './PhotoStrip';
import {useCrop} from './useCrop';

const CENTRED = 0.5;
const shapes = (Object.keys(cropShapes) as CropShape[]).map(value => ({
  value,
  label: value,
}));

interface CropDialogProps {
  /** All of the post's slides, in order. */
  items: MediaItem[];
  /** The photo to begin with. */
  index: number;
  /** Gives the slides again, with each crop in its original's place. */
  onDone: (mediaIds: string[]) => void;
  onClose: () => void;
}

export function CropDialog({
  items,
  index,
  onDone,
  onClose,
}: CropDialogProps): ReactElement | null {
  const {t} = useTranslation();
  const [current, setCurrent] = useState(index);
  // Instagram cuts every slide to the shape of the first.
  const [shape, setShape] = useState<CropShape>(
    items[0] ? nearestShape(items[0]) : '4:5',
  );
  const [positions, setPositions] = useState<Record<number, number>>({});
  const [scope, setScope] = useState<'one' | 'all'>('one');
  const {run, isBusy, error, progress} = useCrop(onDone);
  const photo = items[current];
  const hasSeveral = items.filter(({type}) => type === 'photo').length > 1;
  const scopes = hasSeveral ? (['one', 'all'] as const) : (['one'] as const);

  function crop(chosen: typeof scope): Promise<void> {
    setScope(chosen);
    return run(
      items.map((item, slide) => {
        const isMeant =
          item.type === 'photo' && (chosen === 'all' || slide === current);
        return isMeant && !hasShape(item, shape)
          ? {item, area: cropArea(item, shape, positions[slide] ?? CENTRED)}
          : {item};
      }),
    );
  }

  return photo ? (
    <ModalFrame
      title={t('library.crop.title')}
      subtitle={t('library.crop.hint')}
      onClose={onClose}
      scroll={false}
      width={680}
      notices={error && <Banner flush tone="danger" message={error.message} />}
      footer={scopes.map(each => (
        <Button
          key={each}
          grow
          variant={each === scopes.at(-1) ? 'primary' : 'secondary'}
          label={t(`library.crop.${each}`, {shape})}
          busy={isBusy && scope === each}
          disabled={isBusy && scope !== each}
          onPress={() => crop(each)}
        />
      ))}>
      <View style={[styles.fill, isBusy && styles.frozen]}>
        <Stage picture={photo} style={styles.stage}>
          <CropFrame
            photo={photo}
            shape={shape}
            position={positions[current] ?? CENTRED}
            onMove={position =>
              setPositions({...positions, [current]: position})
            }
          />
          {isBusy && (
            <View style={styles.progress}>
              <ProgressBar
                progress={progress}
                label={t('library.crop.progress')}
              />
            </View>
          )}
        </Stage>
        <View style={styles.controls}>
          {hasSeveral && (
            <PhotoStrip
              slides={items}
              current={current}
              onChoose={setCurrent}
            />
          )}
          <Segmented
            fullWidth
            label={t('library.crop.shape')}
            options={shapes}
            value={shape}
            onChange={setShape}
          />
        </View>
      </View>
    </ModalFrame>
  ) : null;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  frozen: {pointerEvents: 'none'},
  stage: {flex: 1, padding: space.lg},
  progress: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
  },
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
});
