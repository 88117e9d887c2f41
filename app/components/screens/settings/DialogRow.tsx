import {
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from 'react';
import {Row} from '../../ui';
import type {SettingDialogProps} from './dialogs/dialogProps';

interface DialogRowProps extends Omit<ComponentProps<typeof Row>, 'onPress'> {
  opens: ComponentType<SettingDialogProps>;
  readOnly?: boolean;
}

export function DialogRow({
  opens: Opened,
  readOnly,
  ...row
}: DialogRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={readOnly ? undefined : () => setOpen(true)} />
      {isOpen && <Opened onClose={() => setOpen(false)} />}
    </>
  );
}
