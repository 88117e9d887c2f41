import type {Task} from '../jobs/task';
import {importDaily, importPosts} from './importing/importPosts';

export const feedTasks: Task<never>[] = [importDaily, importPosts];
