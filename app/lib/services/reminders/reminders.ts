import type {Basics} from '../basics';
import type {Sync} from '../sync/sync';

export interface Reminders {}

export function createReminders(_basics: Basics, _sync: Sync): Reminders {
  return {};
}
