import type {Basics} from '../basics';
import type {Sync} from '../sync/sync';

export interface Uploads {}

export function createUploads(_basics: Basics, _sync: Sync): Uploads {
  return {};
}
