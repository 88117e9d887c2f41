/** react-native-fs in memory. Like iOS, it never overwrites or makes folders. */
export const disk = new Map<string, string>();
export const served = new Map<string, string>();
const folders = new Set(['/cache']);

export const CachesDirectoryPath = '/cache';
export const DocumentDirectoryPath = '/documents';

function read(path: string) {
  const content = disk.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

export const exists = async (path: string) => disk.has(path);
export const stat = async (path: string) => ({size: read(path).length});
export const touch = async (path: string) => read(path);
export const mkdir = jest.fn(async (path: string) => {
  folders.add(path.replace(/\/$/, ''));
});

export async function unlink(path: string) {
  read(path);
  disk.delete(path);
}

export async function copyFile(from: string, to: string) {
  if (disk.has(to) || !folders.has(to.replace(/\/[^/]*$/, ''))) {
    throw new Error(`Cannot write ${to}`);
  }
  disk.set(to, read(from));
}

export async function moveFile(from: string, to: string) {
  await copyFile(from, to);
  disk.delete(from);
}

export async function readDir(folder: string) {
  return [...disk]
    .filter(([path]) => path.startsWith(`${folder}/`))
    .map(([path, content]) => ({
      name: path.slice(folder.length + 1),
      size: content.length,
      mtime: new Date(),
    }));
}

export function downloadFile(job: {fromUrl: string; toFile: string}) {
  const body = served.get(job.fromUrl);
  disk.set(job.toFile, body ?? 'Not found');
  const result = {statusCode: body ? 200 : 404, bytesWritten: body?.length};
  return {promise: Promise.resolve(result)};
}
