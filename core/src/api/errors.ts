import * as z from 'zod';

export const errorBodySchema = z.object({
  error: z.looseObject({code: z.string(), message: z.string()}),
});

/** A refusal, on either side of the wire. Its message is fit to show. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor(
    status: number,
    code: string,
    message: string,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Also the answer for a record in another workspace, so that ids reveal nothing. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'notFound', `That ${thing} was not found`, {thing});
}

/** Checks outside input, and refuses it with a message for each bad field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input, {
    error: ({path, input: value}) =>
      `${path?.join('.') || 'The request'} is ${value === undefined ? 'missing' : 'not valid'}`,
  });
  if (parsed.success) {
    return parsed.data;
  }
  const fields: Record<string, string> = {};
  for (const {path, message} of parsed.error.issues) {
    fields[path.join('.')] ??= message;
  }
  const message = Object.values(fields).slice(0, 3).join('. ');
  throw new ApiError(400, 'invalidInput', message, {fields});
}
