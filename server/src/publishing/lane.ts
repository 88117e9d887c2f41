export interface LaneOptions<Item> {
  /** How many items are worked on at once. */
  width: number;
  /** An item that takes longer gives up its place, so that slow ones hold up no others. */
  slowMs: number;
  /** Takes up to `limit` items, and says when there will be more. */
  claim(limit: number): Promise<{items: Item[]; nextAt: number}>;
  work(item: Item): Promise<void>;
  onError(error: unknown): void;
}

/** A claim is worth its round trips once this share of the lane is free. */
const BATCH_SHARE = 1 / 4;
/** The longest delay that `setTimeout` takes. */
const MAX_TIMER_MS = 2 ** 31 - 1;

/** Claims one kind of work in batches as it falls due, and as there is room for it. */
export class Lane<Item> {
  /** The last claim failed. */
  isFailing = false;
  private wantedAt = Infinity;
  private timer: NodeJS.Timeout | undefined;
  private claiming: Promise<void> | undefined;
  private isStopped = false;
  private readonly running = new Set<Promise<void>>();
  private readonly placed = new Set<Item>();

  constructor(private readonly options: LaneOptions<Item>) {}

  /** Work is due that has not been started. */
  get isBehind(): boolean {
    return this.claiming !== undefined || this.wantedAt <= Date.now();
  }

  wakeAt(time: number): void {
    // An equal time sets the timer afresh, in case the clock has been put right since.
    if (time <= this.wantedAt) {
      this.wantedAt = time;
      this.advance();
    }
  }

  /** Claims no more, and resolves once what was claimed is done. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.claiming;
    await Promise.all(this.running);
  }

  private advance(): void {
    const {width} = this.options;
    const batch = Math.ceil(width * BATCH_SHARE);
    if (
      this.isStopped ||
      this.claiming ||
      this.wantedAt === Infinity ||
      width - this.placed.size < batch
    ) {
      return;
    }
    clearTimeout(this.timer);
    const waitMs = Math.min(this.wantedAt - Date.now(), MAX_TIMER_MS);
    if (waitMs > 0) {
      this.timer = setTimeout(() => this.advance(), waitMs);
      return;
    }
    this.wantedAt = Infinity;
    this.claiming = this.claim(batch).finally(() => {
      this.claiming = undefined;
      this.advance();
    });
  }

  private async claim(limit: number): Promise<void> {
    try {
      const {items, nextAt} = await this.options.claim(limit);
      this.isFailing = false;
      this.wantedAt = Math.min(this.wantedAt, nextAt);
      items.forEach(item => this.start(item));
    } catch (error) {
      this.isFailing = true;
      this.options.onError(error);
    }
  }

  private start(item: Item): void {
    const {work, onError, slowMs} = this.options;
    const givePlace = (): void => {
      this.placed.delete(item);
      this.advance();
    };
    const patience = setTimeout(givePlace, slowMs);
    const done = work(item)
      .catch(onError)
      .finally(() => {
        clearTimeout(patience);
        this.running.delete(done);
        givePlace();
      });
    this.placed.add(item);
    this.running.add(done);
  }
}
