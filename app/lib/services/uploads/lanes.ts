import {pauseAfter} from '../../helpers/backoff';
import type {Courier} from './courier';

// Keeps a slow connection usable, while one long video does not hold up the photos.
const LANES = 2;
// A try can cost 100 MB, so pauses grow to minutes. A connection that returns ends them.
const LONGEST_STRETCH = 20;

interface Turn {
  courier: Courier;
  failures: number;
  isUnderWay?: boolean;
  pause?: ReturnType<typeof setTimeout>;
}

/** Gives couriers their tries, in the order they came, until each has ended. */
export interface Lanes {
  enter(courier: Courier): void;
  leave(courier: Courier): void;
  endPauses(): void;
}

export function createLanes(): Lanes {
  const turns = new Map<Courier, Turn>();

  function endPause(turn: Turn): void {
    clearTimeout(turn.pause);
    turn.pause = undefined;
    fill();
  }

  function leave(courier: Courier): void {
    clearTimeout(turns.get(courier)?.pause);
    turns.delete(courier);
  }

  async function take(turn: Turn): Promise<void> {
    turn.isUnderWay = true;
    const outcome = await turn.courier.deliver();
    turn.isUnderWay = false;
    if (outcome === 'ended') {
      leave(turn.courier);
    } else {
      turn.failures += 1;
      const stretch = Math.min(turn.failures, LONGEST_STRETCH);
      turn.pause = setTimeout(
        () => endPause(turn),
        pauseAfter(turn.failures) * stretch,
      );
    }
    fill();
  }

  function fill(): void {
    const ready = [...turns.values()].filter(({pause}) => pause === undefined);
    const idle = ready.filter(({isUnderWay}) => !isUnderWay);
    idle.slice(0, LANES - (ready.length - idle.length)).forEach(take);
  }

  return {
    enter(courier) {
      turns.set(courier, {courier, failures: 0});
      fill();
    },
    leave,
    endPauses: () => turns.forEach(endPause),
  };
}
