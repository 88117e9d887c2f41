import type {FakeHandlers} from './data';

export const publishingHandlers: FakeHandlers = {};
