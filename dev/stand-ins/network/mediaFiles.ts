import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** The network's own copies of media, named by their SHA-256. */
export class MediaFiles {
  readonly folder: string;

  constructor(private readonly stateFile: string | undefined) {
    this.folder = stateFile
      ? `${stateFile}.media`
      : mkdtempSync(join(tmpdir(), 'ninefold-stand-in-'));
    mkdirSync(this.folder, {recursive: true});
  }

  keep(bytes: Buffer, type: 'photo' | 'video'): string {
    const hash = createHash('sha256').update(bytes).digest('hex');
    const file = `${hash}.${type === 'photo' ? 'jpg' : 'mp4'}`;
    if (!existsSync(join(this.folder, file))) {
      writeFileSync(join(this.folder, file), bytes);
    }
    return file;
  }

  close(): void {
    if (!this.stateFile) {
      rmSync(this.folder, {recursive: true, force: true});
    }
  }
}
