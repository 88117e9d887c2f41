import type {Endpoint} from '../api/endpoint';

export const handPostingEndpoints = {} satisfies Record<string, Endpoint>;
