import type {Task} from '../jobs/task';

export const notificationTasks: Task<never>[] = [];
