import { z } from 'zod';

/** At evenly spaced places along a side, how far the sheet's edge lies outside the straight line between its corners. */
const side = z.array(z.number());

/** The top, right, bottom and left sides of a sheet that doesn't lie flat, in fractions of the sheet. */
export const bendsSchema = z.tuple([side, side, side, side]);

export type Bends = z.infer<typeof bendsSchema>;
