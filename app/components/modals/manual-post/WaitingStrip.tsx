import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, space, touchSize} from '../../../styles/theme';
import {Icon, Text, Touchable} from '../../ui';
import {NotificationPrompt} from './NotificationPrompt';
import {useWaiting} from './useWaitingCount';
import {WaitingRow} from './WaitingRow';

const offerIcons = {
  open: faChevronRight,
  show: faChevronDown,
  hide: faChevronUp,
};

/** Leads straight to a lone waiting post, and unfolds into a list of several. */
export function WaitingStrip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaiting();
  const [isUnfolded, setUnfolded] = useState(false);
  const [first] = waiting;
  if (!first) {
    return <NotificationPrompt />;
  }

  const count = waiting.length;
  const isList = count > 1;
  const open = (postId: string): void =>
    navigation.navigate('ManualPost', {postId});
  const fold = isUnfolded ? 'hide' : 'show';
  const offer = isList ? fold : 'open';
  return (
    <>
      <Touchable
        aria-expanded={isList ? isUnfolded : undefined}
        onPress={() =>
          isList ? setUnfolded(!isUnfolded) : open(first.post.id)
        }
        style={styles.strip}>
        <Icon icon={faBell} color="danger" />
        <Text strong color="danger" style={styles.count}>
          {t('manual.waiting.count', {count})}
        </Text>
        <Text strong color="danger">
          {t(`manual.waiting.${offer}`)}
        </Text>
        <Icon icon={offerIcons[offer]} size={12} color="danger" />
      </Touchable>
      {isList && isUnfolded && (
        <ScrollView style={styles.list} contentContainerStyle={styles.rows}>
          {waiting.map(duty => (
            <WaitingRow
              key={duty.post.id}
              duty={duty}
              onPress={() => open(duty.post.id)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.dangerGround,
  },
  count: {flex: 1},
  list: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 210,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  rows: {paddingHorizontal: space.lg},
});
