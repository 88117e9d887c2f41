export const MAX_LABEL_LENGTH = 200;

// Letters whose stroke or ligature Unicode does not treat as an accent.
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Text without its case, accents and separators, as search compares it. */
export function searchable(text: string): string {
  const bare = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s_\-.,/#@()]/g, ' ');
  return Array.from(bare, letter => plainLetters[letter] ?? letter).join('');
}

/** A label matches a search when it holds each of these, in any order. */
export function searchWords(search: string): string[] {
  return searchable(search).match(/\S+/g) ?? [];
}

/** One or two letters are inside nearly every label, so they count only at the start of a word. */
export function mustStartWord(word: string): boolean {
  return /^[a-z\d]{1,2}$/.test(word);
}

// iOS hands picked photos over under names such as this.
const randomName = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function labelFromFileName(name: string): string {
  const stem = name.replace(/\.\w{2,4}$/, '');
  if (randomName.test(stem)) {
    return '';
  }
  // The cut may leave half an emoji, which cannot be stored.
  return stem
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[\0\ud800-\udfff]/gu, '')
    .trim();
}
