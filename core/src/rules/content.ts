import type {Network} from '../accounts/models';
import type {MediaItem} from '../media/models';
import type {PublishMode} from '../posts/models';
import {captionHints, checkCaption} from './caption';
import {fileLimits, MEGABYTE, networkLimits} from './limits';
import type {Problem} from './problem';
import {encodingFault, lengthFault, type SlideFault} from './video';

export type SlideFacts = Pick<
  MediaItem,
  'type' | 'width' | 'height' | 'sizeBytes' | 'durationSec' | 'video'
>;

export interface Content {
  network: Network;
  publishMode: PublishMode;
  caption: string;
  slides: SlideFacts[];
}

const ratioOf = ({width, height}: SlideFacts): number => width / height;

function slideFault(
  slide: SlideFacts,
  {network, publishMode}: Content,
): SlideFault | null {
  const {photoRatio, video} = networkLimits[network];
  const maxBytes = fileLimits[`${slide.type}Bytes`];
  if (slide.sizeBytes > maxBytes) {
    return {code: 'fileTooLarge', params: {max: maxBytes / MEGABYTE}};
  }
  if (slide.type === 'photo') {
    if (photoRatio && ratioOf(slide) < photoRatio.min) {
      return {code: 'photoTooTall', params: {}, remedy: 'crop'};
    }
    if (photoRatio && ratioOf(slide) > photoRatio.max) {
      return {code: 'photoTooWide', params: {}, remedy: 'crop'};
    }
    return null;
  }
  if (!video) {
    return {code: 'videoNotTaken', params: {}};
  }
  return (
    lengthFault(slide, video) ??
    (publishMode === 'auto' ? encodingFault(slide, video) : null)
  );
}

function checkSlideCount({network, caption, slides}: Content): Problem[] {
  const {name, needsMedia, maxSlides} = networkLimits[network];
  const params = {network: name, max: maxSlides};
  if (slides.length > maxSlides) {
    const code = needsMedia ? 'carouselSize' : 'tooManyPhotos';
    return [{code, field: 'mediaIds', params}];
  }
  if (slides.length === 0 && needsMedia) {
    return [{code: 'mediaMissing', field: 'mediaIds', params}];
  }
  if (slides.length === 0 && caption.trim() === '') {
    return [{code: 'contentMissing', field: 'caption', params}];
  }
  return [];
}

/** R2: everything that stops this content from being scheduled. */
export function checkContent(content: Content): Problem[] {
  const network = networkLimits[content.network].name;
  const slideProblems = content.slides.flatMap((facts, slide): Problem[] => {
    const fault = slideFault(facts, content);
    if (!fault) {
      return [];
    }
    const params = {...fault.params, network, number: slide + 1};
    return [{...fault, field: 'mediaIds', slide, params}];
  });
  return [
    ...checkSlideCount(content),
    ...slideProblems,
    ...checkCaption(content.network, content.caption),
  ];
}

const SAME_SHAPE_TOLERANCE = 0.01;

/** Advice that stops nothing. */
export function contentHints({network, caption, slides}: Content): Problem[] {
  const {name, photoRatio} = networkLimits[network];
  const hints = captionHints(network, caption);
  const [first] = slides;
  const isCut =
    first &&
    photoRatio &&
    slides.some(
      slide =>
        Math.abs(ratioOf(slide) / ratioOf(first) - 1) > SAME_SHAPE_TOLERANCE,
    );
  if (isCut) {
    hints.push({
      code: 'mixedShapes',
      field: 'mediaIds',
      params: {network: name},
      remedy: slides.some(({type}) => type === 'photo') ? 'crop' : undefined,
    });
  }
  return hints;
}
