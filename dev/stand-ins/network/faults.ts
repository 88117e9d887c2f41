import {createHash} from 'node:crypto';

/** `dropped` cuts the connection, and `silence` never answers. */
export type WireFault = 'dropped' | 'silence';

export interface PlannedFault<Call extends string, ErrorName extends string> {
  call: Call;
  /** Leave it out for a call that is only slow. */
  error?: ErrorName | WireFault;
  /** The call takes effect regardless: a lost reply, or "error, yet published". */
  yetDone?: boolean;
  /** Once by default. */
  times?: number;
  /** Any account by default. */
  externalId?: string;
  /** Holds the answer back. */
  delayMs?: number;
  /** The pause that the rate-limit headers ask for. */
  retryAfterMs?: number;
}

export interface FaultMix {
  seed: number;
  /** The share of calls that go wrong, from 0 to 1. */
  rate: number;
  /** Each new post stays off its account's list for up to this long. */
  maxListLagMs?: number;
  /** Also mixes in what no retry cures: refusals and stuck media. */
  permanent?: boolean;
}

/** Decides which calls go wrong, by plan first and then by seeded chance. */
export class Faults<Call extends string, ErrorName extends string> {
  mix: FaultMix | null = null;
  listLagMs = 0;
  private planned: PlannedFault<Call, ErrorName>[] = [];
  private draws = 0;

  constructor(
    private readonly passing: PlannedFault<Call, ErrorName>[],
    private readonly permanent: PlannedFault<Call, ErrorName>[],
  ) {}

  plan(fault: PlannedFault<Call, ErrorName>): void {
    this.planned.push({...fault});
  }

  clear(): void {
    this.planned = [];
    this.mix = null;
    this.listLagMs = 0;
    this.draws = 0;
  }

  next(
    call: Call,
    externalId: string | null,
  ): PlannedFault<Call, ErrorName> | undefined {
    const fault = this.planned.find(
      plan =>
        plan.call === call &&
        plan.times !== 0 &&
        (plan.externalId ?? externalId) === externalId,
    );
    if (fault) {
      fault.times = (fault.times ?? 1) - 1;
      return fault;
    }
    if (!this.mix || this.random() >= this.mix.rate) {
      return undefined;
    }
    const choices = [
      ...this.passing,
      ...(this.mix.permanent ? this.permanent : []),
    ].filter(choice => choice.call === call);
    return choices[Math.floor(this.random() * choices.length)];
  }

  /** When a post that arrives now will show in lists. */
  listedAt(): number {
    return (
      Date.now() +
      this.listLagMs +
      (this.mix?.maxListLagMs ? this.mix.maxListLagMs * this.random() : 0)
    );
  }

  private random(): number {
    return (
      createHash('sha256')
        .update(`${this.mix?.seed}:${this.draws++}`)
        .digest()
        .readUInt32BE() /
      2 ** 32
    );
  }
}
