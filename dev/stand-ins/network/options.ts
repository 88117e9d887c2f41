export interface StandInOptions {
  host?: string;
  /** A free one by default. */
  port?: number;
  /** With it, accounts, tokens and posts survive a restart. */
  stateFile?: string;
  /** How long each API answer is held back. */
  latencyMs?: number;
  /** How long media takes to process. */
  photoMs?: number;
  videoMs?: number;
}
