import {ApiError} from '@ninefold/core';

/** A refusal that a form shows beside one field. */
export function fieldRefusal(
  field: string,
  status: number,
  code: string,
  message: string,
): ApiError {
  return new ApiError(status, code, message, {fields: {[field]: message}});
}
