const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

/** Lower-cases `text` and removes accents and apostrophes, so that "ty gwyn" matches "Tŷ Gwyn". */
export function normaliseSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
}

/** Returns a predicate that is true when `normalisedText` contains every word of `query`. */
export function createSearchMatcher(query: string): (normalisedText: string) => boolean {
  const words = normaliseSearchText(query)
    .split(/[\s,?]+/)
    .filter(Boolean);
  return (normalisedText) => words.every((word) => normalisedText.includes(word));
}
