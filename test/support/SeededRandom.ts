import { createHash } from 'node:crypto';

/** Returns the same values for the same seed. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number in [0, 1). */
  drawFraction() {
    this.drawCount += 1;
    const hash = createHash('sha256').update(`${this.seed}:${this.drawCount}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  shuffleItems<Item>(items: Item[]) {
    return items
      .map(item => ({ item, rank: this.drawFraction() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  }
}
