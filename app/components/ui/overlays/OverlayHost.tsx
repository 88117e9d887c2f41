import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {ConfirmDialog} from './ConfirmDialog';
import {OverlayStateContext, useOverlayControls} from './context';
import {Toast} from './Toast';

let hostsMade = 0;

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * A native modal covers everything outside it, and iOS presents a second one
 * only from inside the first. So each modal has a host, and the newest host
 * draws the toast and the question.
 */
export function OverlayHost({children}: OverlayHostProps): ReactElement {
  const [host] = useState(() => ++hostsMade);
  const {addHost, setToast} = useOverlayControls();
  const {asking, toast, topHost} = useContext(OverlayStateContext);
  useEffect(() => addHost(host), [addHost, host]);

  const onTop = host === topHost;
  return (
    <>
      {children}
      {onTop && toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      {onTop && asking && (
        <ConfirmDialog {...asking.question} onAnswer={asking.answer} />
      )}
    </>
  );
}
