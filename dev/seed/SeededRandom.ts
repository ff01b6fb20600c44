import { createHash } from "node:crypto";
import { sumBy } from "es-toolkit";

// The parameters of the Park-Miller generator.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const UUID_GROUP_PATTERN = /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/;

/** Returns the same sequence of values for the same `seed`. */
export class SeededRandom {
  private readonly seed: string;
  private hashCount = 0;
  private state: number;

  constructor(seed: string) {
    this.seed = seed;
    this.state = 1 + (Number.parseInt(this.generateHash().slice(0, 8), 16) % (MODULUS - 1));
  }

  /** Returns 64 hexadecimal digits. */
  generateHash(): string {
    this.hashCount += 1;
    return createHash("sha256").update(`${this.seed}:${this.hashCount}`).digest("hex");
  }

  generateUuid(): string {
    return this.generateHash().replace(UUID_GROUP_PATTERN, "$1-$2-4$3-8$4-$5");
  }

  /** Excludes `max`. */
  generateNumber(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (this.state / MODULUS) * (max - min);
  }

  /** Includes `max`. */
  generateInteger(min: number, max: number): number {
    return Math.floor(this.generateNumber(min, max + 1));
  }

  generateBoolean(probability: number): boolean {
    return this.generateNumber() < probability;
  }

  selectItem<Item>(items: ArrayLike<Item>): Item {
    const item = items[this.generateInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error("Expected at least one element in items");
    }
    return item;
  }

  selectWeightedItem<Item extends { weight: number }>(items: readonly Item[]): Item {
    let remainingWeight = this.generateNumber(
      0,
      sumBy(items, ({ weight }) => weight)
    );
    for (const item of items) {
      remainingWeight -= item.weight;
      if (remainingWeight < 0) {
        return item;
      }
    }
    throw new Error("Expected at least one positive weight in items");
  }
}
