import type {ReactElement} from 'react';
import {DialogCard, type DialogCardProps} from './DialogCard';
import {Layer} from './Layer';
import {OverlayHost} from './OverlayHost';

interface DialogProps extends DialogCardProps {
  onClose: () => void;
}

/** A small centred dialog, shown for as long as it is mounted. */
export function Dialog({onClose, ...card}: DialogProps): ReactElement {
  return (
    <Layer label={card.title} onClose={onClose}>
      <OverlayHost>
        <DialogCard {...card} />
      </OverlayHost>
    </Layer>
  );
}
