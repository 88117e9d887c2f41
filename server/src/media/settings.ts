import {resolve} from 'node:path';
import * as z from 'zod';

export const mediaSettings = {
  MEDIA_DIR: z
    .string()
    .default('.data/media')
    .transform(path => resolve(path)),
  WORKSPACE_STORAGE_GB: z.coerce.number().positive().default(100),
};
