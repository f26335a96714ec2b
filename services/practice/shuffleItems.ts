/** Returns a Fisher–Yates shuffled copy of items. Every order is equally likely, the original included. */
export function shuffleItems<Item>(items: readonly Item[], getRandomValue: () => number): Item[] {
  const shuffledItems = items.slice();
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(getRandomValue() * (index + 1));
    const item = shuffledItems[index];
    shuffledItems[index] = shuffledItems[swapIndex];
    shuffledItems[swapIndex] = item;
  }
  return shuffledItems;
}
