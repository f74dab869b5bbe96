import { createHash } from 'node:crypto';

/** A reproducible source of choices: the hash of the seed and a counter. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  drawInteger(limit: number): number {
    return this.drawBytes().readUInt32BE() % limit;
  }

  drawChance(probability: number): boolean {
    return this.drawInteger(1_000_000) < probability * 1_000_000;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  /** Returns a key of `weights`, with a probability proportional to its value. */
  drawWeighted<Key extends string>(weights: Record<Key, number>): Key {
    const keys = (Object.keys(weights) as Key[]).flatMap((key) =>
      Array<Key>(weights[key]).fill(key)
    );
    return this.drawItem(keys) as Key;
  }

  drawUuid(): string {
    const digits = this.drawBytes().toString('hex', 0, 16);
    return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  private drawBytes(): Buffer {
    const input = `${this.seed}:${this.drawCount++}`;
    return createHash('sha256').update(input).digest();
  }
}
