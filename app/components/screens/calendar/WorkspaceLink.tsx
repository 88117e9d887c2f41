import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useWorkspace} from '../../../lib/store/hooks';
import {radius, space, touchSize, typography} from '../../../styles/theme';
import {useTimeFormat} from '../../shared';
import {Icon, Text, Touchable} from '../../ui';

/** Names the workspace and its timezone. A long name gives way; the timezone never does. */
export function WorkspaceLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useWorkspace();
  const {zoneName} = useTimeFormat();
  return (
    <Touchable
      aria-label={t('calendar.switchWorkspace', {
        workspace: name,
        zone: zoneName,
      })}
      onPress={() => navigation.navigate('WorkspacePicker')}
      style={styles.link}>
      <Text variant="small" color="quiet" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="small" color="quiet" style={styles.zone}>
        · {zoneName}
      </Text>
      <Icon icon={faChevronDown} size={11} color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    minHeight: touchSize,
    marginVertical: (typography.small.lineHeight - touchSize) / 2,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  name: {flexShrink: 1},
  zone: {flexShrink: 0},
});
