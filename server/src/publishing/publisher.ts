import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND_MS} from '@ninefold/core';
import type {WorkerDatabase} from '../jobs/workerDatabase';
import {notifyDue} from '../notifications/notifyDue';
import type {Services} from '../services';
import {dueAt} from './decide/outcome';
import {gathered} from './gathered';
import {Lane} from './lane';
import {readAgenda, renewLeases, type LaneName} from './store/agenda';
import {claimPosts, lockDuePosts} from './store/claimPosts';
import {callNextInLine} from './store/order';
import {saveOutcomes} from './store/saveOutcomes';
import {takeStep} from './takeStep';
import type {Timing} from './timing';
import type {Decided, Turn} from './turn';

/** Each step has places of its own. One that `givesWay` also rests while commits are behind. */
const laneSettings = {
  commit: {width: 400, slowMs: SECOND_MS, givesWay: false},
  notify: {width: 1000, slowMs: SECOND_MS, givesWay: false},
  check: {width: 100, slowMs: 5 * SECOND_MS, givesWay: false},
  start: {width: 100, slowMs: 5 * SECOND_MS, givesWay: true},
  prepare: {width: 100, slowMs: 5 * SECOND_MS, givesWay: true},
  link: {width: 100, slowMs: 5 * SECOND_MS, givesWay: true},
} satisfies Record<LaneName, object>;

export const laneNames = Object.keys(laneSettings) as LaneName[];

/** The pause of a lane that gave way, or whose due posts someone else has locked. */
const REST_MS = 25;

/** Takes every post through its steps. Any number of these share one database. */
export class Publisher {
  private readonly lanes: Record<LaneName, Lane<Turn>>;
  /** The posts whose calls are in flight, and since when. */
  private readonly leases = new Map<Turn, number>();
  private readonly record = gathered<Decided>(batch => this.save(batch));

  constructor(
    private readonly services: Services,
    private readonly database: WorkerDatabase,
    private readonly timing: Timing,
  ) {
    this.lanes = Object.fromEntries(
      laneNames.map(name => [
        name,
        new Lane<Turn>({
          ...laneSettings[name],
          claim: limit => this.claim(name, limit),
          work: turn => this.take(turn),
          onError: err =>
            services.log.warn({err, step: name}, 'Publishing is held up'),
        }),
      ]),
    ) as Record<LaneName, Lane<Turn>>;
  }

  get isFailing(): boolean {
    return laneNames.some(name => this.lanes[name].isFailing);
  }

  /** Sets each lane's timer by the rows, whoever wrote them, and renews this worker's leases. */
  async sweep(): Promise<void> {
    const agenda = await this.database.run(db => readAgenda(db, laneNames));
    for (const name of laneNames) {
      const lane = this.lanes[name];
      const time = agenda.find(({step}) => step === name)?.time ?? Infinity;
      lane.wakeAt(lane.isFailing ? 0 : time - this.leadOf(name));
    }
    const now = Date.now();
    const {leaseMs, stepLimitMs} = this.timing;
    const ageing = [...this.leases].flatMap(([turn, since]) =>
      now - since > leaseMs / 3 && now - since < stepLimitMs ? turn : [],
    );
    if (ageing.length > 0) {
      await this.database.run(db => renewLeases(db, ageing, now + leaseMs));
    }
  }

  /** Resolves once the calls in flight are answered and recorded. */
  async stop(): Promise<void> {
    await Promise.all(laneNames.map(name => this.lanes[name].stop()));
  }

  private leadOf(name: LaneName): number {
    return name === 'start' ? this.timing.prepareAheadMs : 0;
  }

  private async claim(
    name: LaneName,
    limit: number,
  ): Promise<{items: Turn[]; nextAt: number}> {
    const now = Date.now();
    if (laneSettings[name].givesWay && this.lanes.commit.isBehind) {
      return {items: [], nextAt: now + REST_MS};
    }
    const leadMs = this.leadOf(name);
    return this.database.transact(async tx => {
      const rows = await lockDuePosts(tx, name, now + leadMs, limit);
      let items: Turn[] = [];
      if (rows.length > 0) {
        if (name === 'notify') {
          await notifyDue(tx, rows);
        } else {
          items = await claimPosts(tx, name, rows, this.timing);
        }
      }
      if (rows.length === limit) {
        return {items, nextAt: now};
      }
      const [next] = await readAgenda(tx, [name]);
      const nextAt = (next?.time ?? Infinity) - leadMs;
      return {items, nextAt: nextAt > now ? nextAt : Date.now() + REST_MS};
    });
  }

  private async take(turn: Turn): Promise<void> {
    this.leases.set(turn, Date.now());
    try {
      const outcome = await takeStep(
        this.services,
        this.database,
        this.timing,
        turn,
      );
      await this.record({turn, outcome});
    } finally {
      this.leases.delete(turn);
    }
  }

  /** Outlasts a short loss of the database. After a long one, the lapsed leases bring the posts back. */
  private async save(
    batch: Decided[],
    until = Date.now() + this.timing.leaseMs,
  ): Promise<void> {
    try {
      const ended = batch.flatMap(({turn, outcome: {event}}) =>
        event === 'published' || event === 'failed' ? turn.account.id : [],
      );
      const hasCalledNext = await this.database.transact(async tx => {
        await saveOutcomes(tx, batch);
        return callNextInLine(tx, ended);
      });
      if (hasCalledNext) {
        this.lanes.commit.wakeAt(Date.now());
      }
      for (const {turn, outcome} of batch) {
        const {step = turn.post.step, lookAt} = outcome;
        if (step) {
          this.lanes[step].wakeAt(
            lookAt ? Date.parse(lookAt) : dueAt(turn.post),
          );
        }
      }
    } catch (error) {
      if (Date.now() > until) {
        throw error;
      }
      await sleep(this.timing.sweepMs);
      await this.save(batch, until);
    }
  }
}
