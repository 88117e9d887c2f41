/** What the caller should do about a call that did not succeed. */
export type FaultAction =
  /** A passing fault; it costs an attempt. */
  | 'retry'
  /** Throttled, over quota or not ready yet; it costs no attempt. */
  | 'wait'
  | 'reconnect'
  /** The post may be live: look before sending anything again. */
  | 'check'
  | 'fail';

export interface Fault {
  action: FaultAction;
  code: string;
  /** Fit to show to a social media manager; never holds a secret. */
  message: string;
  /** For `wait`: how long the network asked for. */
  waitMs?: number;
  /** For `check`: what follows once the post is known not to be live. */
  ifAbsent?: 'retry' | 'fail';
  /** What was prepared is of no more use (for `check`: once the post is known not to be live). */
  prepareAgain?: boolean;
  /** For `retry`: what was prepared gets one more try before it is given up. */
  prepareAgainIfRepeated?: boolean;
  /** For `retry`: meeting this fault a second time is permanent. */
  onlyOnce?: boolean;
  /** After an unclear call, this refusal suggests that the earlier call landed. */
  suggestsLive?: boolean;
}

export type NetworkResult<Value> =
  {ok: true; value: Value} | {ok: false; fault: Fault};

export function succeeded<Value>(value: Value): NetworkResult<Value> {
  return {ok: true, value};
}

export function faulted(fault: Fault): NetworkResult<never> {
  return {ok: false, fault};
}

export function mapResult<From, To>(
  result: NetworkResult<From>,
  convert: (value: From) => To,
): NetworkResult<To> {
  return result.ok ? succeeded(convert(result.value)) : result;
}

/** Every value in order, or the first fault. */
export async function allResults<Value>(
  calls: Promise<NetworkResult<Value>>[],
): Promise<NetworkResult<Value[]>> {
  const values: Value[] = [];
  for (const result of await Promise.all(calls)) {
    if (!result.ok) {
      return result;
    }
    values.push(result.value);
  }
  return succeeded(values);
}

/** The same fault met by a publish call that may have gone through regardless. */
export function inDoubt(fault: Fault): Fault {
  return {
    ...fault,
    action: 'check',
    ifAbsent: fault.action === 'fail' ? 'fail' : 'retry',
  };
}
