import type {Endpoint} from '../api/endpoint';

export const publishingEndpoints = {} satisfies Record<string, Endpoint>;
