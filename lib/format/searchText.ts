const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  ß: 'ss',
};
const KATAKANA_OFFSET = 0x60;

/** Removes differences of case, accents, character width and kana script from `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(
      /[øæß]/g,
      (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter
    )
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET)
    );
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createSearchMatcher(
  query: string
): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (normalizedText) =>
    words.every((word) => normalizedText.includes(word));
}
