import type {FakeHandlers} from './data';

export const feedHandlers: FakeHandlers = {};
