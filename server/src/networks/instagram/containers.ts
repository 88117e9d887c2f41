import * as z from 'zod';
import type {AccountAccess, Prepared} from '../publisher';
import {faulted, mapResult, succeeded, type NetworkResult} from '../result';
import {CONTAINER_LOST, containerFault} from './errors';
import {idSchema, type Graph} from './graph';

const notesSchema = z.object({
  /** How the post will appear in the account's list. */
  mediaType: z.enum(['IMAGE', 'VIDEO', 'CAROUSEL_ALBUM']),
  childIds: z.array(z.string()).optional(),
  containerId: z.string().optional(),
});

const readyNotesSchema = notesSchema.required({containerId: true});

export type Notes = z.infer<typeof notesSchema>;

export function readNotes(prepared: Prepared): Notes {
  return notesSchema.parse(prepared);
}

export function readReadyNotes(
  prepared: Prepared,
): z.infer<typeof readyNotesSchema> {
  return readyNotesSchema.parse(prepared);
}

export async function createContainer(
  graph: Graph,
  access: AccountAccess,
  fields: Record<string, string>,
): Promise<NetworkResult<string>> {
  return mapResult(
    await graph.post(access, 'media', fields, idSchema),
    ({id}) => id,
  );
}

const statusSchema = z.object({
  status_code: z.enum([
    'IN_PROGRESS',
    'FINISHED',
    'PUBLISHED',
    'ERROR',
    'EXPIRED',
  ]),
  status: z.coerce.string().optional(),
});

export async function containerStatus(
  graph: Graph,
  access: AccountAccess,
  containerId: string,
): Promise<NetworkResult<'IN_PROGRESS' | 'FINISHED' | 'PUBLISHED'>> {
  const result = await graph.get(
    access,
    containerId,
    {fields: 'status_code,status'},
    statusSchema,
  );
  if (!result.ok) {
    // Here the missing object is the container, so the account is not to blame.
    return ['not_found', 'container_missing'].includes(result.fault.code)
      ? faulted(CONTAINER_LOST)
      : result;
  }
  switch (result.value.status_code) {
    case 'ERROR':
      return faulted(containerFault(result.value.status));
    case 'EXPIRED':
      return faulted(CONTAINER_LOST);
    default:
      return succeeded(result.value.status_code);
  }
}
