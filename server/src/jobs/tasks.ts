import {accountTasks} from '../accounts/tasks';
import {authTasks} from '../auth/tasks';
import {feedTasks} from '../feed/tasks';
import {forgetOldWrites} from '../http/idempotency';
import {sendMail} from '../mail/queueMail';
import {mediaTasks} from '../media/tasks';
import {notificationTasks} from '../notifications/tasks';
import {workspaceTasks} from '../workspaces/tasks';
import {tellOfTrouble} from '../publishing/tellOfTrouble';
import type {Task} from './task';

export const tasks: Task<never>[] = [
  {name: 'forgetOldWrites', cron: '17 3 * * *', run: forgetOldWrites},
  sendMail,
  tellOfTrouble,
  ...accountTasks,
  ...authTasks,
  ...feedTasks,
  ...mediaTasks,
  ...notificationTasks,
  ...workspaceTasks,
];
