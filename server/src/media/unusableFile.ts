import {fileRefusal, type FileFault} from '@ninefold/core';

/** A fault in a file's content, found where its name is not known. */
export class UnusableFile extends Error {
  readonly fault: FileFault;

  constructor(fault: FileFault) {
    super(`The file ${fault.cause}`);
    this.fault = fault;
  }
}

export const emptyFile: FileFault = {
  code: 'emptyFile',
  cause: 'is empty. Save or export it again',
};

export const unsupportedFile: FileFault = {
  code: 'unsupportedFile',
  cause:
    'is not a kind of file that Ninefold takes. Use JPEG, PNG, WebP, AVIF, HEIC, MP4 or MOV',
};

export const damagedFile: FileFault = {
  code: 'damagedFile',
  cause: 'is cut off or damaged. Save or export it again',
};

/** Such as a full disk, for which no file is to blame. */
export function isSystemFault(error: unknown): error is Error {
  return error instanceof Error && 'syscall' in error;
}

/** A decoder's failure, as a refusal of the file. */
export function blameFile(name: string, error: unknown): Error {
  if (error instanceof UnusableFile) {
    return fileRefusal(name, error.fault);
  }
  return isSystemFault(error) ? error : fileRefusal(name, damagedFile);
}
