import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DRAWINGS, PAPER, PEG, SHEETS, type MarkPath } from '@/constants/mark';
import { PALETTES } from '@/constants/theme';

type Layer = [transform: string | undefined, paths: MarkPath[]];

// They show things, which keep their colours in the dark.
const { rose, accent, outline, page, card, divider } = PALETTES.light;
const { house, rainbow, flower } = DRAWINGS;

const LINE: Layer = [undefined, [{ d: 'M2 12Q130 44 258 12', colour: rose, stroke: 2 }]];
const HOOKS = [
  'translate(52 22) rotate(7) scale(0.85)',
  'translate(130 28) rotate(-2)',
  'translate(208 22) rotate(-8) scale(0.85)',
];

const framed = (drawing: MarkPath[]): MarkPath[] => [
  { d: 'M-20 2L0-16L20 2', colour: rose, stroke: 1.6 },
  { d: 'M0-16h.1', colour: accent, stroke: 6 },
  { d: 'M-41 2h82v92h-82z', colour: outline },
  { d: 'M-36 7h72v82h-72z', colour: page },
  ...drawing,
];

const SCENES = {
  line: [LINE, [HOOKS[0], SHEETS.house], [HOOKS[1], SHEETS.rainbow], [HOOKS[2], SHEETS.flower]],
  bareLine: [LINE, ...HOOKS.map((hook): Layer => [hook, PEG])].map(([transform = '', paths]): Layer => [
    `translate(0 56) ${transform}`,
    paths,
  ]),
  album: [
    ['translate(88 6) rotate(-13) scale(0.85)', [...PAPER, ...house]],
    ['translate(174 6) rotate(12) scale(0.85)', [...PAPER, ...flower]],
    ['translate(131 -2) rotate(2) scale(0.85)', [...PAPER, ...rainbow]],
    [
      undefined,
      [
        { d: 'M62 66h136q7 0 6 7l-6 38q-1 7-8 7H70q-7 0-8-7l-6-38q-1-7 6-7z', colour: rose },
        { d: 'M110 91h40', colour: page, stroke: 20 },
        { d: 'M112 92q4-6 8 0t8 0t8 0t8 0h4', colour: accent, stroke: 1.8 },
      ],
    ],
  ],
  book: [
    [
      undefined,
      [
        { d: 'M42 14h176q4 0 4 4v92q0 4-4 4h-78q-10 6-20 0H42q-4 0-4-4V18q0-4 4-4z', colour: rose },
        { d: 'M130 16Q96 0 46 8v97q50-7 84 6q34-13 84-6V8q-50-8-84 8z', colour: divider },
        { d: 'M129 15Q98-1 50 4v96q48-5 79 9zM131 15q31-16 79-11v96q-48-5-79 9z', colour: card },
        { d: 'M76 87h26M158 87h26', colour: rose, stroke: 2 },
      ],
    ],
    ['translate(89 -2)', house],
    ['translate(171 -2)', flower],
  ],
  exhibition: [
    ['translate(46 40) scale(0.7)', framed(flower)],
    ['translate(130 22)', framed(rainbow)],
    ['translate(214 40) scale(0.7)', framed(house)],
  ],
} satisfies Record<string, Layer[]>;

export type Scene = keyof typeof SCENES;

function Stroke({ d, colour, stroke }: MarkPath): ReactNode {
  if (!stroke) return <Path d={d} fill={colour} />;
  return (
    <Path
      d={d}
      fill="none"
      stroke={colour}
      strokeWidth={stroke}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Pegline's three drawings: pegged on a line, or in an album, a book or an exhibition. */
export function Illustration({ scene = 'line', width = 260 }: { scene?: Scene; width?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 120) / 260} viewBox="0 0 260 120">
        {SCENES[scene].map(([transform, paths], layer) => (
          <G key={layer} transform={transform}>
            {paths.map((path) => (
              <Stroke key={path.d} {...path} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
