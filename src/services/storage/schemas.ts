import * as v from 'valibot';

export const createIntegerSchema = (
  minimum: number,
  maximum: number,
): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
