const PAGE_URL_PATTERN =
  /^[a-z]+:\/(?:\S*\/)?cards\/([0-9A-Z]{4}-[0-9A-Z]{4})$/;
const TYPED_CODE_PATTERN = /^([0-9A-Z]{4})[\s-]?([0-9A-Z]{4})$/;

/** Returns the code in a card's QR payload, or null for any other QR code. */
export function parseCardUrl(text: string): string | null {
  return PAGE_URL_PATTERN.exec(text)?.[1] ?? null;
}

/** Returns a typed card number as a code. Codes have no O, I or L, so these are read as digits. */
export function parseCardCode(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const match = TYPED_CODE_PATTERN.exec(characters);
  return match && `${match[1]}-${match[2]}`;
}
