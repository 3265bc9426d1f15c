import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date with no time zone, as precise as the parent remembers: `2024`, `2024-03` or `2024-03-17`. */
export type MadeOn = string;
export type Precision = 'year' | 'month' | 'day';

const STORED: Record<Precision, string> = { year: 'yyyy', month: 'yyyy-MM', day: 'yyyy-MM-dd' };
const SHOWN: Record<Precision, string> = { year: 'yyyy', month: 'MMMM yyyy', day: 'd MMMM yyyy' };
const BRIEF: Record<Precision, string> = { year: 'yyyy', month: 'MMM yyyy', day: 'd MMM yyyy' };

export const isMadeOn = (text: string): boolean =>
  /^[12]\d{3}(-\d\d){0,2}$/.test(text) && isValid(parseISO(text));

export const precisionOf = (madeOn: MadeOn): Precision =>
  (['year', 'month', 'day'] as const)[madeOn.split('-').length - 1];

/** The date on the device's own calendar at that moment. */
export const toMadeOn = (moment: Date | number, precision: Precision = 'day'): MadeOn =>
  format(moment, STORED[precision]);

/** Local midnight of its first day. */
export const fromMadeOn = (madeOn: MadeOn): Date => parseISO(madeOn);

export const formatMadeOn = (madeOn: MadeOn): string =>
  format(fromMadeOn(madeOn), SHOWN[precisionOf(madeOn)]);

/** Short enough to go under a thumbnail. */
export const briefMadeOn = (madeOn: MadeOn): string => format(fromMadeOn(madeOn), BRIEF[precisionOf(madeOn)]);

export const yearOf = (madeOn: MadeOn): number => Number(madeOn.slice(0, 4));
