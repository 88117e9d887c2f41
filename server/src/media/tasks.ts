import type {Task} from '../jobs/task';
import {removeItemFiles, removeKeys, sweepUploads} from './cleanUp';

export const mediaTasks: Task<never>[] = [
  removeItemFiles,
  removeKeys,
  sweepUploads,
];
