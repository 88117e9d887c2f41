import type * as z from 'zod';
import {takesBody, type Endpoint} from './endpoint';
import {ApiError, errorBodySchema} from './errors';

export interface Credentials {
  token?: string | null;
  idempotencyKey?: string;
}

interface WireRequest {
  path: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
}

export function headersFor({
  token,
  idempotencyKey,
}: Credentials): Record<string, string> {
  return {
    ...(token ? {Authorization: `Bearer ${token}`} : {}),
    ...(idempotencyKey ? {'Idempotency-Key': idempotencyKey} : {}),
  };
}

/** Splits an endpoint's input into its path and its query or body. */
export function toWire(
  endpoint: Endpoint,
  input: object,
  credentials: Credentials,
): WireRequest {
  const {method} = endpoint;
  const headers = headersFor(credentials);
  const rest: Record<string, unknown> = {...input};
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  if (takesBody(endpoint)) {
    headers['Content-Type'] = 'application/json';
    return {path, method, headers, body: JSON.stringify(rest)};
  }
  const query = Object.entries(rest)
    .flatMap(([name, value]) =>
      [value ?? []]
        .flat()
        .map(each => `${name}=${encodeURIComponent(String(each))}`),
    )
    .join('&');
  return {path: query ? `${path}?${query}` : path, method, headers};
}

/** An answer's checked body. Throws an `ApiError` only for a refusal in our server's own words. */
export function fromWire<Schema extends z.ZodType>(
  output: Schema,
  status: number,
  text: string,
): z.output<Schema> {
  const body: unknown = text === '' ? undefined : JSON.parse(text);
  if (status < 400) {
    return output.parse(body);
  }
  const {code, message, ...details} = errorBodySchema.parse(body).error;
  throw new ApiError(status, code, message, details);
}
