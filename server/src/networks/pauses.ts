/**
 * Remembers whose allowance a successful reply declared spent, since calls made
 * while throttled lengthen the block. Each server copy learns this for itself.
 */
export class Pauses {
  private readonly ends = new Map<string, number>();

  start(key: string, durationMs: number | undefined): void {
    if (durationMs) {
      this.ends.set(key, Date.now() + durationMs);
    }
  }

  remainingMs(key: string): number {
    const remaining = (this.ends.get(key) ?? 0) - Date.now();
    if (remaining > 0) {
      return remaining;
    }
    this.ends.delete(key);
    return 0;
  }
}
