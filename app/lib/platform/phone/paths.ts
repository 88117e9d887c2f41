const SCHEME = 'file://';

export function toFileUri(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Libraries answer with either form, and react-native-fs does not decode. */
export function toPath(pathOrUri: string): string {
  return pathOrUri.startsWith(SCHEME)
    ? decodeURIComponent(pathOrUri.slice(SCHEME.length))
    : pathOrUri;
}
