/** A seeded linear congruential generator, so that every run has the same sample phone. */
export function createRandom(seed: number) {
  let state = seed;

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return { getFraction, getInteger };
}
