import type {Task} from '../jobs/task';

export const mediaTasks: Task<never>[] = [];
