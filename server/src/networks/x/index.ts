import type {NetworkAdapter} from '../network';
import {XApi} from './api';
import {xLogin} from './login';
import {xPublisher} from './publisher';
import type {XSettings} from './settings';

export function createX(settings: XSettings): NetworkAdapter {
  const api = new XApi(settings.X_API_URL);
  return {
    name: 'X',
    isSetUp: Boolean(settings.X_CLIENT_ID && settings.X_CLIENT_SECRET),
    publisher: xPublisher(api, settings.X_SITE_URL),
    ...xLogin(api, settings),
    // A pasted token would last two hours.
    acceptToken: null,
  };
}
