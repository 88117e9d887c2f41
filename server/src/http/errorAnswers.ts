import type {ErrorRequestHandler} from 'express';
import {ApiError, notFound} from '@ninefold/core';
import {FOREIGN_KEY_VIOLATION, sqlState} from '../db/sqlState';
import type {Log} from '../log';

export const MAX_BODY_MB = 1;

function asRefusal(error: unknown): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  if (sqlState(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError(
      404,
      'notFound',
      'Something that this needs has just been removed',
    );
  }
  // Express and its body parser mark the caller's mistakes with a status.
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) {
    return notFound('address');
  }
  if (status === 413) {
    return new ApiError(
      413,
      'tooLarge',
      `A request holds at most ${MAX_BODY_MB} MB`,
    );
  }
  return status < 500
    ? new ApiError(
        status,
        'unreadable',
        'The request could not be read. Check its address and its JSON',
      )
    : null;
}

export function answerErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const refusal = asRefusal(error);
    if (!refusal) {
      log.error(
        {err: error, method: request.method, path: request.path},
        'A request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const {status, code, message, details} =
      refusal ??
      new ApiError(
        500,
        'serverFault',
        'Something went wrong on the server. Try again',
      );
    response
      .status(status)
      .type('json')
      .json({error: {...details, code, message}});
  };
}
