import type {Request, Response} from 'express';
import multer from 'multer';
import {ApiError, fileLimits, fileRefusal, fileTooLarge} from '@ninefold/core';
import {isSystemFault} from '../unusableFile';

export interface ReceivedFile {
  name: string;
  size: number;
}

/** Streams the held files into a folder, under the names `file` and `poster`. */
type Receive = (folder: string) => Promise<ReceivedFile>;

const held = new WeakMap<Request, Receive>();

const malformed = (): ApiError =>
  new ApiError(
    400,
    'invalidUpload',
    'Send multipart form data: workspaceId, an optional label and poster, then one file',
  );

function asRefusal(error: unknown): Error {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return fileRefusal(String(Reflect.get(error, 'filename')), fileTooLarge);
  }
  return isSystemFault(error) ? error : malformed();
}

/**
 * Reads an upload as far as its first file and gives the fields. The files wait on the
 * wire for `receiveFiles`; if the answer goes out first, they never touch the disk.
 */
export function readFields(
  request: Request,
  response: Response,
): Promise<object> {
  let admit: (folder: string | null) => void;
  const admission = new Promise<string | null>(resolve => (admit = resolve));
  response.once('close', () => admit(null));

  return new Promise((giveFields, refuse) => {
    const parse = multer({
      defParamCharset: 'utf8',
      limits: {
        fileSize: fileLimits.videoBytes,
        fields: 10,
        fieldSize: 10_000,
        parts: 12,
      },
      fileFilter(_request, _file, decide) {
        if ('workspaceId' in request.body) {
          giveFields(request.body);
        } else {
          refuse(malformed());
        }
        void admission.then(folder => decide(null, folder !== null));
      },
      storage: multer.diskStorage({
        destination: (_request, _file, answer) =>
          admission.then(folder => answer(null, String(folder))),
        filename: (_request, {fieldname}, answer) => answer(null, fieldname),
      }),
    }).fields(['file', 'poster'].map(name => ({name, maxCount: 1})));

    const received = new Promise<ReceivedFile>((resolve, reject) =>
      parse(request, response, (error?: unknown) => {
        const {file: [file] = []} = (request.files ?? {}) as Record<
          string,
          Express.Multer.File[]
        >;
        if (error || !file) {
          reject(asRefusal(error));
        } else {
          resolve({name: file.originalname, size: file.size});
        }
      }),
    );
    received.catch(refuse);
    // A connection that closed before the parser listened sends it no event.
    if (request.destroyed) {
      refuse(malformed());
    }
    held.set(request, folder => {
      admit(folder);
      return received;
    });
  });
}

export function receiveFiles(
  request: Request,
  folder: string,
): Promise<ReceivedFile> {
  return held.get(request)?.(folder) ?? Promise.reject(malformed());
}
