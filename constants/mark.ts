/** One SVG path. With `stroke` it is a round-ended line of that width; without, a filled shape. */
export interface MarkPath {
  d: string;
  colour: string;
  stroke?: number;
}

export const PAPER: MarkPath[] = [
  { d: 'M-31 7h66v80h-66z', colour: 'rgba(90, 60, 40, 0.16)' },
  { d: 'M-33 4h66v80h-66z', colour: '#FFFFFF' },
];

export const PEG: MarkPath[] = [
  { d: 'M0-9V11', colour: '#92634E', stroke: 9 },
  { d: 'M0-11V-3M-3.6 1h7.2', colour: '#F0E0D0', stroke: 1.6 },
];

/** Each fits a sheet of `PAPER`. */
export const DRAWINGS = {
  rainbow: [
    { d: 'M-23 70C-24 36 23 35 23 69', colour: '#DE5246', stroke: 5.5 },
    { d: 'M-15.5 70.5C-16 46 15.5 45.5 15.5 70', colour: '#EDBB2F', stroke: 5.5 },
    { d: 'M-8 70C-8 56.5 8 56 8 69.5', colour: '#2FA7A0', stroke: 5.5 },
    { d: 'M19 26h.1', colour: '#F08A3C', stroke: 11 },
  ],
  house: [
    { d: 'M-16 48l1 23 31-1-1-22M-3 70V58l8-.5V70', colour: '#4486D9', stroke: 3.5 },
    { d: 'M-22 49L0 27l21 21z', colour: '#DE5246', stroke: 3.5 },
    { d: 'M-25 76q12-3 25-1t25-1', colour: '#5BA55B', stroke: 3.5 },
  ],
  flower: [
    { d: 'M0 50q2 14-1 26M1 68q6-9 14-9M0 70q-5-8-13-8', colour: '#5BA55B', stroke: 3.5 },
    { d: 'M0 29h.1M10 36h.1M6 47h.1M-6 47h.1M-10 36h.1', colour: '#E673A6', stroke: 12 },
    { d: 'M0 39h.1', colour: '#EDBB2F', stroke: 10 },
  ],
};

const pegged = (drawing: MarkPath[]): MarkPath[] => [...PAPER, ...drawing, ...PEG];

/** Pegline's mark: a sheet on a peg. Each hangs from the origin, and is 66 wide and 84 long. */
export const SHEETS = {
  rainbow: pegged(DRAWINGS.rainbow),
  house: pegged(DRAWINGS.house),
  flower: pegged(DRAWINGS.flower),
};
