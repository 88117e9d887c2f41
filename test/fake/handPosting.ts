import type {FakeHandlers} from './data';

export const handPostingHandlers: FakeHandlers = {};
