/** PROPERTY_SEED and PROPERTY_RUNS override seed 1 and `defaultRunCount`. */
export const createPropertyParameters = (defaultRunCount: number) => ({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount),
});
