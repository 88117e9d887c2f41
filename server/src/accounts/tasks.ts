import type {Task} from '../jobs/task';
import {forgetOldSignIns} from './connecting/beginSignIn';
import {copyProfile} from './copyProfile';
import {askToReconnect} from './tokens/askToReconnect';
import {checkAccount, checkAccounts} from './tokens/dailyCheck';

export const accountTasks: Task<never>[] = [
  askToReconnect,
  checkAccount,
  checkAccounts,
  copyProfile,
  forgetOldSignIns,
];
