/** Estimates how text wraps, without a layout engine. Widths are in em. */

/** Each width is that of the widest of its characters in Arial (iOS) or Roboto (Android). */
const WIDTH_CLASSES: [width: number, characters: string][] = [
  [0.28, " !',.:;|‘’Iijl"],
  [0.36, '"()-[]“”frt'],
  [0.53, '*/°²cksvxyz'],
  [0.57, '$?_0123456789Jabdeghnopqu'],
  [0.68, '#&+<=>£€–ABEFKLPSTVXYZàáâäçèéêëìíîïòóôöùúûüýÿŷ'],
  [0.78, 'CDGHNOQRUwŵ'],
  [0.95, '%MWmŴ'],
];

/** Covers emoji, which are the widest characters on a phone keyboard. */
const UNLISTED_CHARACTER_WIDTH = 1.3;

const CHARACTER_WIDTHS = new Map(
  WIDTH_CLASSES.flatMap(([width, characters]) => [...characters].map((character) => [character, width])),
);

/** A character inside a word at which an engine may break the line early, such as a hyphen. */
const BREAK_OPPORTUNITY = /\W(?=\w)/g;

function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += CHARACTER_WIDTHS.get(character) ?? UNLISTED_CHARACTER_WIDTH;
  }
  return width;
}

const SPACE_WIDTH = estimateWidth(' ');

/** Counts the lines of a `word` that is wider than `lineWidth`, and so breaks between characters. */
function countLongWordLines(word: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const character of word) {
    const width = estimateWidth(character);
    if (usedWidth + width > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += width;
  }
  // An early break adds at most one line, and early breaks at most double the count.
  const earlyBreakCount = word.match(BREAK_OPPORTUNITY)?.length ?? 0;
  return lineCount + Math.min(earlyBreakCount, lineCount);
}

/** Returns an upper estimate of the lines that `text`, with single spaces, fills at `lineWidth`. */
export function estimateLineCount(text: string, lineWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateWidth(word);
    if (SPACE_WIDTH + wordWidth <= remainingWidth) {
      remainingWidth -= SPACE_WIDTH + wordWidth;
    } else {
      lineCount += wordWidth <= lineWidth ? 1 : countLongWordLines(word, lineWidth);
      remainingWidth = lineWidth - wordWidth;
    }
  }
  return lineCount;
}
