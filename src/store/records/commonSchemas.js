import {z} from 'zod';

export const dateTimeSchema = z.iso.datetime({offset: true});
export const countSchema = z.int().nonnegative();
export const ratioSchema = z.number().min(0).max(1);
