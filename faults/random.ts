import { createHash } from 'node:crypto';

import sortBy from 'lodash/sortBy';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** Each concurrent task has its own `streamName`, so that timing does not change its sequence. */
export function createRandom(seed: string, streamName: string): Random {
  let drawCount = 0;

  function drawUint32(): number {
    drawCount += 1;
    const hash = createHash('sha256').update(`${seed} ${streamName} ${drawCount}`);
    return hash.digest().readUInt32BE();
  }

  return {
    getInteger: (min, max) => min + (drawUint32() % (max - min + 1)),
    pickItem: (items) => items[drawUint32() % items.length]!,
    shuffleItems: (items) => sortBy(items, drawUint32),
  };
}
