import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {networkLimits, type MediaItem, type Network} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../../styles/theme';
import {Icon, Section, Text, Touchable} from '../../ui';
import {CropDialog} from '../crop/CropDialog';
import {MediaPicker} from '../media-picker/MediaPicker';
import {MediaFindings} from './MediaFindings';
import type {Finding} from './review';
import {Slide, slideSize} from './Slide';
import {SlideTools} from './SlideTools';
import type {MediaTool} from './usePostForm';

interface MediaFieldProps {
  mediaIds: string[];
  slides: (MediaItem | undefined)[];
  networks: Network[];
  findings: Finding[];
  tool?: MediaTool;
  onShowTool: (tool?: MediaTool) => void;
  onChange: (mediaIds: string[]) => void;
  onPostByHand: () => void;
}

export function MediaField({
  mediaIds,
  slides,
  networks,
  findings,
  tool,
  onShowTool,
  onChange,
  onPostByHand,
}: MediaFieldProps): ReactElement {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState(-1);
  const chosenId = mediaIds[chosen];
  const others = mediaIds.filter((_, index) => index !== chosen);
  const items = slides.filter(slide => slide !== undefined);
  const canCrop =
    items.length === slides.length && slides[chosen]?.type === 'photo';
  const limits = networks.map(network => networkLimits[network]);
  const tally = t(
    limits.some(({needsMedia}) => needsMedia)
      ? 'editor.media.carousel'
      : 'editor.media.photos',
    {
      count: mediaIds.length,
      max: Math.min(...limits.map(({maxSlides}) => maxSlides)),
    },
  );

  const crop = (slide: number): void => onShowTool({name: 'crop', slide});
  const closeTool = (): void => onShowTool(undefined);

  function finish(ids: string[]): void {
    onChange(ids);
    closeTool();
  }

  return (
    <Section
      label={t('editor.media.label')}
      aside={mediaIds.length > 1 ? tally : undefined}
      hint={
        mediaIds.length > 0 && !chosenId && findings.length === 0
          ? t('editor.media.arrange')
          : undefined
      }>
      <View style={styles.slides}>
        {slides.map((item, index) => {
          const flag = findings.some(({slide}) => slide === index)
            ? 'warningLine'
            : undefined;
          return (
            <Touchable
              key={index}
              aria-label={t('editor.media.slide', {number: index + 1})}
              aria-expanded={index === chosen}
              onPress={() => setChosen(index === chosen ? -1 : index)}
              style={styles.slide}>
              <Slide
                item={item}
                number={index + 1}
                outline={index === chosen ? 'action' : flag}
              />
            </Touchable>
          );
        })}
        <Touchable
          onPress={() => onShowTool({name: 'picker'})}
          style={[slideSize, styles.add]}>
          <Icon icon={faPlus} size={20} color="action" />
          <Text variant="tiny" color="action" centered>
            {t('editor.media.add')}
          </Text>
        </Touchable>
      </View>
      {chosenId !== undefined && (
        <SlideTools
          index={chosen}
          count={mediaIds.length}
          onMove={to => {
            onChange([...others.slice(0, to), chosenId, ...others.slice(to)]);
            setChosen(to);
          }}
          onCrop={canCrop ? () => crop(chosen) : undefined}
          onRemove={() => {
            onChange(others);
            setChosen(-1);
          }}
        />
      )}
      <MediaFindings
        findings={findings}
        onCrop={slide =>
          crop(slide ?? items.findIndex(({type}) => type === 'photo'))
        }
        onPostByHand={onPostByHand}
      />
      {tool?.name === 'picker' && (
        <MediaPicker
          selectedIds={mediaIds}
          onDone={finish}
          onClose={closeTool}
        />
      )}
      {tool?.name === 'crop' && (
        <CropDialog
          items={items}
          index={tool.slide}
          onDone={finish}
          onClose={closeTool}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  slides: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  slide: {borderRadius: radius.control, outlineOffset: 2},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.faint,
  },
});
