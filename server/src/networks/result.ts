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
  /** What was prepared is of no more use. */
  prepareAgain?: boolean;
}

export type NetworkResult<Value> =
  {ok: true; value: Value} | {ok: false; fault: Fault};
