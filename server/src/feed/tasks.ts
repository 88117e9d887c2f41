import type {Task} from '../jobs/task';

export const feedTasks: Task<never>[] = [];
