/** A photo or video on this device. It is plain JSON, so it can be stored. */
export interface DeviceFile {
  /** Where it is, in a form that only the platform reads. */
  location: string;
  name: string;
  /** What the device takes it for. It can be empty or wrong. */
  mimeType: string;
  sizeBytes: number;
}

export interface Files {
  /** Moves a file to where it survives a restart. Use only the result. */
  keep(file: DeviceFile): Promise<DeviceFile>;
  /** An address for `<Image>` or the video player, good until `discard`. */
  previewUri(file: DeviceFile): Promise<string>;
  /** Adds a file to a multipart body. Rejects if the file has gone. */
  attach(form: FormData, field: string, file: DeviceFile): Promise<void>;
  /** Deletes the app's copy, never the person's original. Safe to repeat. */
  discard(file: DeviceFile): Promise<void>;
}

export interface PixelRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Each result is a new file, which the caller keeps or discards. */
export interface Imaging {
  /** Rejects if this device cannot decode the photo. */
  shrink(photo: DeviceFile, maxBytes: number): Promise<DeviceFile>;
  /** Null if this device cannot decode the video. */
  poster(video: DeviceFile): Promise<DeviceFile | null>;
  /** Cuts a rectangle of whole pixels out of the Library photo at `url`. */
  crop(url: string, rect: PixelRect): Promise<DeviceFile>;
}
