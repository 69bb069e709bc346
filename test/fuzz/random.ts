const UINT32_RANGE = 2 ** 32;

/** A seeded linear congruential generator. Only its high bits decide a result. */
export class Random {
  constructor(private state: number) {}

  getFloat(min = 0, max = 1) {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + ((max - min) * this.state) / UINT32_RANGE;
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number) {
    return Math.floor(this.getFloat(min, max + 1));
  }

  getBoolean(probability = 0.5) {
    return this.getFloat() < probability;
  }

  pickItem<const Item>(items: readonly Item[]) {
    return items[this.getInteger(0, items.length - 1)];
  }

  createList<Item>(maxLength: number, createItem: (index: number) => Item) {
    return Array.from({ length: this.getInteger(0, maxLength) }, (_, index) =>
      createItem(index),
    );
  }
}
