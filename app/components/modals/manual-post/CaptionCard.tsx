import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../styles/theme';
import {Button, Card, Text} from '../../ui';

const FOLDED_LINES = 3;
const LONG = {lines: 5, characters: 200};

const tag = /(\B[#@][\p{L}\p{N}_]+(?:\.\w+)*)/u;

interface CaptionCardProps {
  caption: string;
}

/** A long caption is folded, so that the steps stay near. It can be selected where copying is refused. */
export function CaptionCard({caption}: CaptionCardProps): ReactElement | null {
  const {t} = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  if (caption === '') {
    return null;
  }
  const isLong =
    caption.length > LONG.characters || caption.split('\n').length > LONG.lines;
  return (
    <Card>
      <Text
        selectable
        numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
        {caption.split(tag).map((part, index) =>
          index % 2 === 1 ? (
            <Text key={index} color="action">
              {part}
            </Text>
          ) : (
            part
          ),
        )}
      </Text>
      {isLong && (
        <Button
          variant="link"
          label={t(
            isUnfolded ? 'manual.caption.showLess' : 'manual.caption.showAll',
          )}
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.fold}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fold: {
    alignSelf: 'flex-start',
    marginVertical: -space.md,
    marginLeft: -space.sm - 1,
  },
});
