import type {Task} from '../jobs/task';
import {deliverAlerts} from './deliverAlerts';
import {followUpPosts} from './followUp';

export const notificationTasks: Task<never>[] = [deliverAlerts, followUpPosts];
