import {useWindowDimensions} from 'react-native';
import {breakpoints} from '../../styles/theme';

export interface Layout {
  /** A side bar in place of the bottom bar, and modals as centred dialogs. */
  wide: boolean;
  /** Room for the feed beside the calendar. */
  extraWide: boolean;
  width: number;
}

export function useLayout(): Layout {
  const {width} = useWindowDimensions();
  return {
    wide: width >= breakpoints.wide,
    extraWide: width >= breakpoints.extraWide,
    width,
  };
}
