import {z} from 'zod';

export const dateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime({offset: true});
export const amountSchema = z.number().min(0);
export const countSchema = z.int().min(0);
export const ratioSchema = z.number().min(0).max(1);
