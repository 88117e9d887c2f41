import {refusedCodecs, type MediaItem} from '@ninefold/core';
import {i18n} from '../../locales';

/** `0:24`. Rounded down, so that a clip too short to post never reads as long enough. */
export function clipLength(seconds: number): string {
  const rest = String(Math.floor(seconds % 60)).padStart(2, '0');
  return `${Math.floor(seconds / 60)}:${rest}`;
}

export function codecWarning(item: MediaItem, name: string): string | null {
  const codecs = refusedCodecs(item).join(i18n.t('library.and'));
  return codecs ? i18n.t('library.codecRefused', {name, codecs}) : null;
}
