// Bidirectional marks and zero-width characters that contact lists and chat apps add to copied text.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Returns `text` in NFC on one trimmed line, with single spaces and no invisible characters. */
export function normalizeText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize("NFC");
}

/** Returns `text` in lower case without accents or punctuation, for matching names. */
export function toSearchText(text) {
  return normalizeText(
    text
      .normalize("NFD")
      .replace(/[\u0300-\u036f'’`.]/g, "")
      .replace(/-/g, " ")
      .toLowerCase(),
  );
}
