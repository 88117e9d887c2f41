import {createContext, useContext, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {useLayout} from '../useLayout';
import {Layer} from './Layer';
import {ModalPanel, type ModalPanelProps} from './ModalPanel';
import {OverlayHost} from './OverlayHost';

/** True directly inside a route that the navigator presents as a modal. */
export const ModalRouteContext = createContext(false);

const onPhone = Platform.OS !== 'web';

/**
 * Full screen on a phone and a centred dialog on a wide screen, for as long as
 * it is mounted: either as a modal route's screen, or over any other screen.
 */
export function ModalFrame(props: ModalPanelProps): ReactElement {
  const {wide} = useLayout();
  const inModalRoute = useContext(ModalRouteContext);
  const panel = (
    <ModalRouteContext value={false}>
      <OverlayHost>
        <ModalPanel {...props} />
      </OverlayHost>
    </ModalRouteContext>
  );
  // A phone's navigator has made a native window already; a browser's has not.
  return inModalRoute && onPhone ? (
    panel
  ) : (
    <Layer label={props.title} onClose={props.onClose} slide={onPhone && !wide}>
      {panel}
    </Layer>
  );
}
