/** Returns a number in [0, 1), as `Math.random` does. */
export type GetRandom = () => number;

export function getRandomItem<Item>(items: readonly Item[], getRandom: GetRandom): Item {
  return items[Math.floor(getRandom() * items.length)];
}

/** Both limits are inclusive. */
export function getRandomInteger(min: number, max: number, getRandom: GetRandom): number {
  return min + Math.floor(getRandom() * (max - min + 1));
}

/** Returns a Fisher–Yates shuffle of `items`. */
export function shuffleItems<Item>(items: readonly Item[], getRandom: GetRandom): Item[] {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [shuffledItems[swapIndex], shuffledItems[index]];
  }
  return shuffledItems;
}
