import {useContext, useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayStateContext} from './context';

const doubleTapMs = 300;

/**
 * Covers its parent for a moment whenever a modal opens or closes. Every
 * modal has its main button in the same place, so the second half of a double
 * tap on the picker's Done would land on the editor's Schedule.
 */
export function DoubleTapShield(): ReactElement {
  return <BriefCover key={useContext(OverlayStateContext).topHost} />;
}

function BriefCover(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
