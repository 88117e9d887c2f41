import type {DeviceFile, Imaging, PixelRect} from '../files';
import {JPEG_QUALITY, POSTER_SIDE, jpegName, largestThatFits} from '../jpeg';
import {fetchBlob} from './fetchBlob';
import {files, holdBlob, readBlob} from './files';

/** A hidden tab may never decode a video, and its upload must not wait. */
const POSTER_TIMEOUT_MS = 10_000;

async function drawJpeg(
  source: CanvasImageSource,
  {x, y, width, height}: PixelRect,
  longestSide: number,
  name: string,
): Promise<DeviceFile> {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(
    Math.round(width * scale),
    Math.round(height * scale),
  );
  const pen = canvas.getContext('2d');
  if (!pen) {
    throw new Error('The picture is too large for this browser.');
  }
  // JPEG has no transparency, which would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(source, x, y, width, height, 0, 0, canvas.width, canvas.height);
  const options = {type: 'image/jpeg', quality: JPEG_QUALITY};
  return holdBlob(await canvas.convertToBlob(options), name);
}

async function withPicture(
  blob: Blob,
  draw: (picture: ImageBitmap) => Promise<DeviceFile>,
): Promise<DeviceFile> {
  const picture = await createImageBitmap(blob);
  return draw(picture).finally(() => picture.close());
}

function showFirstFrame(player: HTMLVideoElement, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.muted = true;
    player.playsInline = true;
    player.onloadedmetadata = () => {
      // Seeking is what makes Safari decode a frame.
      player.currentTime = 0.001;
    };
    player.onseeked = () => resolve();
    player.onerror = reject;
    setTimeout(reject, POSTER_TIMEOUT_MS);
    player.src = uri;
  });
}

export const imaging: Imaging = {
  shrink: async (photo, maxBytes) =>
    withPicture(await readBlob(photo), picture => {
      const whole = {x: 0, y: 0, width: picture.width, height: picture.height};
      return largestThatFits(
        maxBytes,
        side => drawJpeg(picture, whole, side, jpegName(photo.name)),
        files.discard,
      );
    }),

  async poster(video) {
    const player = document.createElement('video');
    try {
      await showFirstFrame(player, await files.previewUri(video));
      const {videoWidth: width, videoHeight: height} = player;
      const whole = {x: 0, y: 0, width, height};
      return await drawJpeg(player, whole, POSTER_SIDE, jpegName(video.name));
    } catch {
      return null;
    } finally {
      player.removeAttribute('src');
      player.load();
    }
  },

  crop: async (url, rect) =>
    withPicture(await fetchBlob(url), picture =>
      drawJpeg(picture, rect, Infinity, 'crop.jpg'),
    ),
};
