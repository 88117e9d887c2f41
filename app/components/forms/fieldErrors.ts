import type {ApiError} from '@ninefold/core';

export function fieldErrors(
  error: ApiError | null,
): Partial<Record<string, string>> {
  return error?.details.fields ?? {};
}
