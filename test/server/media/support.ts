import {readdir} from 'node:fs/promises';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';
import {headersFor} from '@ninefold/core';
import type {Upload} from '../../../dev/client';
import type {Stack} from '../../../dev/scratchStack';
import {createTeam} from '../../support/team';

export const patiently = {timeout: 15_000};

export const download = async (url: string) =>
  Buffer.from(await (await fetch(url)).arrayBuffer());

export async function mediaTeam(stack: Stack) {
  const team = await createTeam(stack);
  const {owner, workspaceId} = team;
  const inFolder = (name: string) =>
    readdir(`${stack.env.MEDIA_DIR}/${name}`).catch(() => []);
  return {
    ...team,
    upload: (file: Uint8Array, rest: Partial<Upload> = {}) =>
      owner.upload({workspaceId, file, ...rest}),
    list: async (filter = {}) =>
      (await owner.call('listMedia', {workspaceId, ...filter})).items,
    /** All that the workspace has on disk, with the folders of its uploads under way. */
    files: async () => [
      ...(await inFolder(workspaceId)),
      ...(await inFolder('incoming')).filter(name =>
        name.startsWith(workspaceId),
      ),
    ],
    /** Sends 60% of a file, and leaves the rest to the caller. */
    beginUpload(file: Buffer, idempotencyKey?: string, token = owner.token) {
      const sending = request(`${stack.url}/media`, {
        method: 'POST',
        headers: {
          ...headersFor({token, idempotencyKey}),
          'Content-Type': 'multipart/form-data; boundary=edge',
        },
      });
      const part = '--edge\r\nContent-Disposition: form-data; name=';
      const split = Math.floor(file.length * 0.6);
      sending.on('error', () => {});
      sending.write(
        `${part}"workspaceId"\r\n\r\n${workspaceId}\r\n${part}"file"; filename="a.jpg"\r\n\r\n`,
      );
      sending.write(file.subarray(0, split));
      return {
        answer: new Promise<{status?: number; body: any}>(resolve =>
          sending.on('response', async response =>
            resolve({status: response.statusCode, body: await json(response)}),
          ),
        ),
        finish: () =>
          sending.end(
            Buffer.concat([
              file.subarray(split),
              Buffer.from('\r\n--edge--\r\n'),
            ]),
          ),
        drop: () => sending.destroy(),
      };
    },
  };
}

export type MediaTeam = Awaited<ReturnType<typeof mediaTeam>>;
