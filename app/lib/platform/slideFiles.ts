import type {SaveRequest, Slide} from './handOff';

export interface SlideFile extends Slide {
  fileName: string;
}

export const SLIDE_FORMATS = {
  photo: {extension: 'jpg', mimeType: 'image/jpeg'},
  video: {extension: 'mp4', mimeType: 'video/mp4'},
} as const;

/** The slides still to save, in order, named so that they sort that way. */
export function unsavedSlides(request: SaveRequest): SlideFile[] {
  const stem = request.name.replace(/[^\w.-]/g, '').replace(/^\.+/, '');
  return request.slides
    .map(({id, type, url}, index) => {
      const position = String(index + 1).padStart(2, '0');
      const fileName = `${stem}-${position}.${SLIDE_FORMATS[type].extension}`;
      return {id, type, url, fileName};
    })
    .filter(({id}) => !request.alreadySaved.some(saved => saved.id === id));
}
