import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {dirname} from 'node:path';

/** Plain data that is written to a file, if there is one, shortly after it changes. */
export class SavedState<Data extends object> {
  readonly data: Data;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly file: string | undefined,
    empty: Data,
  ) {
    this.data =
      file && existsSync(file)
        ? {...empty, ...JSON.parse(readFileSync(file, 'utf8'))}
        : empty;
  }

  changed(): void {
    if (this.file) {
      this.timer ??= setTimeout(() => this.flush(), 100);
    }
  }

  flush(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.file) {
      mkdirSync(dirname(this.file), {recursive: true});
      writeFileSync(`${this.file}.new`, JSON.stringify(this.data));
      renameSync(`${this.file}.new`, this.file);
    }
  }
}
