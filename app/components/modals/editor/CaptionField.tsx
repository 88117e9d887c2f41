import {
  countCaption,
  draftLimits,
  networkLimits,
  type Network,
} from '@ninefold/core';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/theme';
import {Field, Text} from '../../ui';

interface CaptionFieldProps {
  caption: string;
  networks: Network[];
  error?: string;
  hint?: string;
  onChange: (caption: string) => void;
}

export function CaptionField({
  caption,
  networks,
  error,
  hint,
  onChange,
}: CaptionFieldProps): ReactElement {
  const {t} = useTranslation();
  const counters = networks.map(network => {
    const {name, captionLength: max, hashtags} = networkLimits[network];
    const counts = countCaption(network, caption);
    const figures = {network: name, count: counts.length, max};
    return (
      <Fragment key={network}>
        {hashtags && counts.hashtags > 0 && (
          <Counter
            over={counts.hashtags > hashtags.max}
            text={t('editor.caption.hashtags', {
              count: counts.hashtags,
              max: hashtags.max,
            })}
          />
        )}
        <Counter
          over={counts.length > max}
          text={t(
            networks.length > 1
              ? 'editor.caption.lengthOn'
              : 'editor.caption.length',
            figures,
          )}
        />
      </Fragment>
    );
  });
  return (
    <Field
      multiline
      label={t('editor.caption.label')}
      placeholder={t('editor.caption.placeholder')}
      aside={<View style={styles.counters}>{counters}</View>}
      value={caption}
      onChangeText={onChange}
      maxLength={draftLimits.captionLength}
      error={error}
      hint={hint}
      style={styles.caption}
    />
  );
}

interface CounterProps {
  text: string;
  over: boolean;
}

function Counter({text, over}: CounterProps): ReactElement {
  return (
    <Text variant={over ? 'label' : 'small'} color={over ? 'urgent' : 'quiet'}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  counters: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
  },
  caption: {minHeight: 128},
});
