import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

/** The slide that is reached after so many steps, forwards or backwards, round the loop. */
export const slideAt = (step: number, count: number): number => ((step % count) + count) % count;

/**
 * The slides to keep loaded: the one shown and its two neighbours, one of which may still be fading out. They
 * come in the exhibition's order, so that a step never reorders the views that stay.
 */
export const slidesAround = (step: number, count: number): number[] =>
  sortBy(uniq([-1, 0, 1].map((offset) => slideAt(step + offset, count))));
