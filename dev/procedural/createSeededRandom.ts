const MODULUS = 2 ** 32;

/** Returns a deterministic generator of numbers in [0, 1): the linear congruential one of Numerical Recipes. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 1664525 + 1013904223) % MODULUS;
    return state / MODULUS;
  };
}
