import type {Api} from '../api/api';
import type {Platform} from '../platform/platform';
import type {AppStore} from '../store/store';
import type {BillingService} from './billingService';
import type {PushService} from './pushService';
import type {Request} from './request';

/** What an entry file hands to the app. */
export interface Dependencies {
  api: Api;
  platform: Platform;
  push?: PushService;
  billing?: BillingService;
}

/** What every service is built on. */
export interface Basics extends Dependencies, AppStore {
  request: Request;
}
