import type {Endpoint} from '../api/endpoint';

export const feedEndpoints = {} satisfies Record<string, Endpoint>;
