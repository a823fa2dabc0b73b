const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
/** A full stop before a digit is a decimal point, not a separator. */
const WORD_SEPARATOR = /[\s,?-]|\.(?!\d)/;

/** Lower-cases `text` and removes accents, superscripts and apostrophes: "Tŷ’r m²" becomes "tyr m2". */
export function normaliseText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '');
}

/** Also removes hyphens, so that "runoff", "run off" and "run-off" all match "Run-off". */
export function normaliseSearchText(text: string): string {
  return normaliseText(text).replace(/-/g, '');
}

/** Returns a predicate that is true when `searchText`, from `normaliseSearchText`, has every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = normaliseText(query).split(WORD_SEPARATOR).filter(Boolean);
  return (searchText) => words.every((word) => searchText.includes(word));
}
