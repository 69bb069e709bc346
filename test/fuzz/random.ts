import Chance from "chance";

/** The draws that the generators need, from one seeded `Chance`. */
export class Random {
  private readonly chance: Chance.Chance;

  constructor(seed: number) {
    this.chance = new Chance(seed);
  }

  getFloat(min = 0, max = 1) {
    return min + (max - min) * this.chance.floating({ min: 0, max: 1 });
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number) {
    return this.chance.integer({ min, max });
  }

  getBoolean(probability = 0.5) {
    return this.chance.bool({ likelihood: 100 * probability });
  }

  pickItem<const Item>(items: readonly Item[]) {
    return this.chance.pickone(items);
  }

  /** Each entry is an item with its relative frequency. */
  pickWeighted<Item>(entries: [Item, number][]) {
    return this.chance.weighted(
      entries.map(([item]) => item),
      entries.map(([, weight]) => weight),
    );
  }

  createList<Item>(maxLength: number, createItem: (index: number) => Item) {
    return Array.from({ length: this.getInteger(0, maxLength) }, (_, index) =>
      createItem(index),
    );
  }
}
