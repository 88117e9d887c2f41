import {useState, type CSSProperties, type ReactElement} from 'react';
import {View} from 'react-native';
import {colors, radius, space, typography} from '../../../styles/theme';
import type {WallInputProps} from '../views';
import {WallFace, type WallFaceProps} from '../WallFace';

/** A year half typed reads as 0002 or 0020, which must not be passed on. */
const ranges = {date: {min: '2000-01-01', max: '2999-12-31'}, time: {}};

/** The browser's own input lies unseen over the face until it has the focus. */
function WallInput(props: WallFaceProps): ReactElement {
  const {kind, value, onChange, label, invalid, disabled, style} = props;
  const [focused, setFocused] = useState(false);
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  return (
    <View style={style}>
      <WallFace {...props} />
      <input
        type={kind}
        {...ranges[kind]}
        aria-label={label}
        aria-invalid={invalid}
        disabled={disabled}
        value={halfTyped ?? value ?? ''}
        onChange={({target}) => {
          const whole = target.value !== '' && target.validity.valid;
          setHalfTyped(whole ? null : target.value);
          if (whole) {
            onChange(target.value);
          }
        }}
        onClick={({currentTarget}) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setHalfTyped(null);
        }}
        style={focused ? shown : unseen}
      />
    </View>
  );
}

export function DateInput(props: WallInputProps): ReactElement {
  return <WallInput kind="date" {...props} />;
}

export function TimeInput(props: WallInputProps): ReactElement {
  return <WallInput kind="time" {...props} />;
}

const shown: CSSProperties = {
  ...typography.input,
  position: 'absolute',
  width: '100%',
  minWidth: 'max-content',
  height: '100%',
  boxSizing: 'border-box',
  paddingInline: space.xs,
  border: `1px solid ${colors.action}`,
  borderRadius: radius.control,
  background: colors.card,
  color: colors.text,
  appearance: 'none',
  cursor: 'pointer',
};

const unseen: CSSProperties = {...shown, minWidth: 0, opacity: 0};
