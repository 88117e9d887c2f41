import type * as z from 'zod';
import {accountEndpoints} from '../accounts/endpoints';
import {feedEndpoints} from '../feed/endpoints';
import {handPostingEndpoints} from '../handPosting/endpoints';
import {mediaEndpoints} from '../media/endpoints';
import {peopleEndpoints} from '../people/endpoints';
import {postEndpoints} from '../posts/endpoints';
import {publishingEndpoints} from '../publishing/endpoints';

export const endpoints = {
  ...peopleEndpoints,
  ...accountEndpoints,
  ...mediaEndpoints,
  ...postEndpoints,
  ...publishingEndpoints,
  ...feedEndpoints,
  ...handPostingEndpoints,
};

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** What a caller sends. */
export type InputOf<Name extends EndpointName> = z.input<
  Endpoints[Name]['input']
>;
/** The same once checked, with its defaults filled in. */
export type ParsedInputOf<Name extends EndpointName> = z.output<
  Endpoints[Name]['input']
>;
export type OutputOf<Name extends EndpointName> = z.output<
  Endpoints[Name]['output']
>;
