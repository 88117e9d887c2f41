import {useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {
  endpoints,
  parseInput,
  type ApiError,
  type EndpointName,
  type InputOf,
  type OutputOf,
} from '@ninefold/core';
import {asApiError} from '../../lib/api/failures';
import {useAction, type RunningAction} from '../../lib/services/useAction';
import {useRuntime} from '../../lib/services/useRuntime';
import type {FieldProps} from '../ui';
import {fieldErrors} from './fieldErrors';

/** The keys of every shape that an input can take. */
type AnyKey<Input> = Input extends unknown ? keyof Input & string : never;

interface FormOptions<Name extends EndpointName, Key extends string> {
  /** What each text field starts with, in the order on screen. */
  fields: Record<Key, string>;
  /** The rest of the endpoint's input. */
  given?: Partial<InputOf<Name>>;
  onDone(answer: OutputOf<Name>, sent: InputOf<Name>): unknown;
}

/** Its `error` is a failure that belongs to none of the fields. */
export interface Form<Key extends string> extends RunningAction<[]> {
  values: Record<Key, string>;
  field(key: Key): Partial<FieldProps>;
}

/** A form for one endpoint, checked by that endpoint's own input before it is sent. */
export function useForm<
  Name extends EndpointName,
  Key extends AnyKey<InputOf<Name>>,
>(name: Name, {fields, given, onDone}: FormOptions<Name, Key>): Form<Key> {
  const {request} = useRuntime();
  const [values, setValues] = useState(fields);
  const [submitted, setSubmitted] = useState(fields);
  const inputs = useRef<Partial<Record<Key, TextInput | null>>>({});
  const keys = Object.keys(fields) as Key[];
  const firstAtFault = (error: ApiError | null): Key | undefined =>
    keys.find(key => fieldErrors(error)[key]);

  const {run, isBusy, error} = useAction(async () => {
    setSubmitted(values);
    try {
      const input = parseInput(endpoints[name].input, {
        ...given,
        ...values,
      }) as InputOf<Name>;
      await onDone(await request(name, input), input);
    } catch (caught) {
      const key = firstAtFault(asApiError(caught));
      if (key) {
        inputs.current[key]?.focus();
      }
      throw caught;
    }
  });

  function field(key: Key): Partial<FieldProps> {
    const nextEmpty = keys
      .slice(keys.indexOf(key) + 1)
      .find(later => !values[later]);
    return {
      ref: input => {
        inputs.current[key] = input;
      },
      value: values[key],
      onChangeText: text => setValues(last => ({...last, [key]: text})),
      error: values[key] === submitted[key] ? fieldErrors(error)[key] : null,
      enterKeyHint: nextEmpty ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: () =>
        nextEmpty ? inputs.current[nextEmpty]?.focus() : run(),
    };
  }

  return {
    values,
    field,
    run,
    isBusy,
    error: firstAtFault(error) ? null : error,
  };
}
