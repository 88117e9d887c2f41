import {
  endpoints,
  fromWire,
  headersFor,
  toWire,
  type EndpointName,
  type InputOf,
  type MediaItem,
  type OutputOf,
} from '@ninefold/core';

export interface Upload {
  workspaceId: string;
  file: Uint8Array;
  name?: string;
  label?: string;
  poster?: Uint8Array;
  idempotencyKey?: string;
}

/** Calls a running server from Node. A refusal is thrown as an `ApiError`. */
export interface Client {
  call<Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    idempotencyKey?: string,
  ): Promise<OutputOf<Name>>;
  upload(upload: Upload): Promise<MediaItem>;
}

const asBlob = (bytes: Uint8Array): Blob =>
  new Blob([bytes as Uint8Array<ArrayBuffer>]);

export function createClient(url: string, token?: string): Client {
  return {
    async call(name, input, idempotencyKey) {
      const endpoint = endpoints[name];
      const {path, ...request} = toWire(endpoint, input, {
        token,
        idempotencyKey,
      });
      const response = await fetch(url + path, request);
      return fromWire(
        endpoint.output,
        response.status,
        await response.text(),
      ) as OutputOf<typeof name>;
    },
    async upload({
      workspaceId,
      file,
      name = 'upload',
      label,
      poster,
      idempotencyKey,
    }) {
      const {method, path, output} = endpoints.uploadMedia;
      const body = new FormData();
      body.set('workspaceId', workspaceId);
      if (label !== undefined) {
        body.set('label', label);
      }
      if (poster) {
        body.set('poster', asBlob(poster), 'poster.jpg');
      }
      body.set('file', asBlob(file), name);
      const headers = headersFor({token, idempotencyKey});
      const response = await fetch(url + path, {method, headers, body});
      return fromWire(output, response.status, await response.text());
    },
  };
}
