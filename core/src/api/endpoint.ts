import * as z from 'zod';

/** One HTTP call. The server's route, the app's client and the OpenAPI document all derive from it. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** `member` and `owner` are roles in the workspace that the input's ids belong to. */
  access: 'public' | 'user' | 'member' | 'owner';
  /** The path's parameters, with the query (GET, DELETE) or the JSON body. */
  input: z.ZodType<object, object>;
  output: z.ZodType;
  /** Answers 201. */
  creates?: true;
}

export const noInput = z.object({});

/** The output of a call that answers 204. */
export const noContent = z.void();

export function takesBody({method}: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}

export function successStatus({output, creates}: Endpoint): number {
  if (output === noContent) {
    return 204;
  }
  return creates ? 201 : 200;
}
