import { turnedSize, type Size } from '@/core/base/geometry';

/**
 * A drawing alone and its thumbnail; the sample camera's photo of it and its live view; and a closer photo, as a
 * sample piece's original.
 */
export const SAMPLE_KINDS = ['drawing', 'thumb', 'photo', 'view', 'original'] as const;
export type SampleKind = (typeof SAMPLE_KINDS)[number];

export const SUBJECTS = [
  {
    name: 'house',
    tall: false,
    title: 'Our house',
    note: 'The smoke means pancakes are ready.',
    tags: ['home'],
  },
  { name: 'rocket', tall: true, title: 'Rocket to the moon', note: 'It runs on lemonade.', tags: ['space'] },
  { name: 'rainbow', tall: false, title: 'After the rain', note: '', tags: ['weather'] },
  {
    name: 'cat',
    tall: true,
    title: 'The cat next door',
    note: 'She only visits at dinner time.',
    tags: ['animals'],
  },
  {
    name: 'fish',
    tall: false,
    title: 'Big fish, little fish',
    note: 'Drawn after the aquarium.',
    tags: ['animals', 'sea'],
  },
  { name: 'flowers', tall: true, title: 'Flowers for Grandma', note: '', tags: ['garden', 'gift'] },
  {
    name: 'dinosaur',
    tall: false,
    title: 'A friendly dinosaur',
    note: 'He eats only broccoli.',
    tags: ['animals'],
  },
  { name: 'butterfly', tall: false, title: 'Butterfly', note: '', tags: ['animals', 'garden'] },
  {
    name: 'robot',
    tall: true,
    title: 'Tidying robot',
    note: 'Invented instead of tidying.',
    tags: ['machines'],
  },
  { name: 'family', tall: false, title: 'All of us', note: '', tags: ['family'] },
  { name: 'iceCream', tall: true, title: 'Three scoops', note: '', tags: ['summer'] },
  { name: 'boat', tall: false, title: 'Sailing away', note: 'From the ferry trip.', tags: ['sea', 'summer'] },
] as const;

export type Subject = (typeof SUBJECTS)[number];

export const subjectOf = (seed: number): Subject => SUBJECTS[seed % SUBJECTS.length];

/** The size of a seed's drawing, in the shape of A4. */
export function drawingSize(seed: number, longSide: number = 1600): Size {
  const shortSide = Math.round(longSide / Math.SQRT2);
  return subjectOf(seed).tall
    ? { width: shortSide, height: longSide }
    : { width: longSide, height: shortSide };
}

/** The phone is turned to suit the sheet. */
export const originalSize = (seed: number): Size =>
  turnedSize({ width: 1680, height: 2240 }, subjectOf(seed).tall ? 0 : 90);
