import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { SHEETS, type MarkPath } from '@/constants/mark';
import { useColors } from '@/hooks/theme';

const HUNG = [
  { paths: SHEETS.house, transform: 'translate(52 22) rotate(7) scale(0.85)' },
  { paths: SHEETS.rainbow, transform: 'translate(130 28) rotate(-2)' },
  { paths: SHEETS.flower, transform: 'translate(208 22) rotate(-8) scale(0.85)' },
];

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

/** Pegline's illustration: three drawings pegged on a line. */
export function PegLine({ width = 260 }: { width?: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 120) / 260} viewBox="0 0 260 120">
        <Stroke d="M2 12Q130 44 258 12" colour={colors.rose} stroke={2} />
        {HUNG.map(({ paths, transform }) => (
          <G key={transform} transform={transform}>
            {paths.map((path) => (
              <Stroke key={path.d} {...path} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
