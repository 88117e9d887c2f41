import type {
  Credentials,
  EndpointName,
  InputOf,
  LiveEvent,
  MediaItem,
  OutputOf,
} from '@ninefold/core';

export interface CallOptions extends Credentials {
  signal?: AbortSignal;
}

export interface UploadOptions extends CallOptions {
  /** From 0 to 1. */
  onProgress(sent: number): void;
}

export interface LiveHandlers {
  onEvent(event: LiveEvent): void;
  onClose(reason: 'signedOut' | 'dropped'): void;
}

/** Our server's endpoints. Pass what it throws through `asApiError`. */
export interface Api {
  call<Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    options?: CallOptions,
  ): Promise<OutputOf<Name>>;
  upload(form: FormData, options: UploadOptions): Promise<MediaItem>;
  /** Opens the live channel, and returns the function that closes it silently. */
  listen(token: string, handlers: LiveHandlers): () => void;
}
