import * as v from 'valibot';

export const dateSchema = v.pipe(v.string(), v.isoDate());
export const dateTimeSchema = v.pipe(v.string(), v.isoTimestamp());
export const amountSchema = v.pipe(v.number(), v.minValue(0));
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const ratioSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
