import type {ReactElement} from 'react';
import type {RunningAction} from '../../lib/services/useAction';
import {Button, InlineError} from '../ui';

interface SubmitButtonProps {
  form: RunningAction<[]>;
  label: string;
}

export function SubmitButton({form, label}: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.error && <InlineError message={form.error.message} />}
      <Button label={label} busy={form.isBusy} onPress={form.run} />
    </>
  );
}
