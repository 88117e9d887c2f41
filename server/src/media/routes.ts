import {route, type Route} from '../http/route';
import {deleteMedia, labelMedia} from './changeMedia';
import {listMedia} from './listMedia';
import {serveFiles} from './serveFiles';
import {toMediaItem} from './toMediaItem';
import {readFields} from './upload/multipart';
import {uploadMedia} from './upload/uploadMedia';

export const mediaRoutes: Route[] = [
  serveFiles,
  route('uploadMedia', uploadMedia, {readBody: readFields}),
  route('listMedia', async ({db, links, input}) => {
    const {items, nextCursor} = await listMedia(db, input);
    return {items: items.map(row => toMediaItem(links, row)), nextCursor};
  }),
  route('labelMedia', ({write, links, input}) =>
    write(async tx =>
      toMediaItem(links, await labelMedia(tx, input.mediaId, input.label)),
    ),
  ),
  route('deleteMedia', ({write, links, input}) =>
    write(tx => deleteMedia(tx, links, input.mediaId)),
  ),
];
