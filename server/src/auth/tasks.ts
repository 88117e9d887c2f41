import type {Task} from '../jobs/task';

export const authTasks: Task<never>[] = [];
