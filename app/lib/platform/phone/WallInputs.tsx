import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {Keyboard, Platform} from 'react-native';
import {Touchable} from '../../../components/ui/Touchable';
import type {WallInputProps} from '../views';
import {WallFace, type WallFaceProps} from '../WallFace';
import {PickerSheet} from './PickerSheet';

// The pickers run in UTC, where every wall time exists exactly once.
const conversions = {
  date: {
    toDate: (day: string) => new Date(`${day}T12:00:00Z`),
    toWall: (date: Date) => date.toISOString().slice(0, 10),
  },
  time: {
    toDate: (time: string) => new Date(`2000-01-01T${time}:00Z`),
    toWall: (date: Date) => date.toISOString().slice(11, 16),
  },
};

function WallInput(props: WallFaceProps): ReactElement {
  const {kind, value, suggestion, onChange, text, label, disabled, style} =
    props;
  const [sheetOpen, setSheetOpen] = useState(false);
  const {toDate, toWall} = conversions[kind];
  const start = toDate(value ?? suggestion);

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setSheetOpen(true);
      return;
    }
    DateTimePickerAndroid.open({
      mode: kind,
      value: start,
      timeZoneName: 'UTC',
      onValueChange: (_event, date) => onChange(toWall(date)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={open}
        style={style}>
        <WallFace {...props} />
      </Touchable>
      {sheetOpen && (
        <PickerSheet
          mode={kind}
          title={label}
          start={start}
          onPick={date => onChange(toWall(date))}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

export function DateInput(props: WallInputProps): ReactElement {
  return <WallInput kind="date" {...props} />;
}

export function TimeInput(props: WallInputProps): ReactElement {
  return <WallInput kind="time" {...props} />;
}
