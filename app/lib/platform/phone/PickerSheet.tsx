import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/ui/Button';
import {Text} from '../../../components/ui/Text';
import {colors, radius, space} from '../../../styles/theme';

interface PickerSheetProps {
  mode: 'date' | 'time';
  title: string;
  /** Shown in UTC. */
  start: Date;
  onPick(date: Date): void;
  onClose(): void;
}

/** iOS has a picker but, unlike Android, no dialog to show it in. */
export function PickerSheet({
  mode,
  title,
  start,
  onPick,
  onClose,
}: PickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const [chosen, setChosen] = useState(start);

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View style={[styles.sheet, {paddingBottom: bottom + space.sm}]}>
          <View style={styles.bar}>
            <Button
              variant="link"
              label={t('common.cancel')}
              onPress={onClose}
            />
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Button
              variant="link"
              label={t('common.done')}
              onPress={() => {
                onPick(chosen);
                onClose();
              }}
            />
          </View>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={chosen}
            timeZoneName="UTC"
            accentColor={colors.action}
            onValueChange={(_event, date) => setChosen(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    width: '100%',
    maxWidth: 480,
    alignItems: 'center',
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.sm,
  },
});
