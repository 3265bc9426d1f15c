import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Dot } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

/** Screen widths, at ordinary text size. */
const WIDTH_FOR = { two: 240, four: 640 };

export interface Detail {
  name: string;
  value: string;
  /** Shown in place of `value`, which a screen reader still says. */
  brief?: string;
  dot?: string;
  change(): Promise<unknown>;
}

function Cell({ name, value, brief, dot, change }: Detail): ReactNode {
  const styles = useStyles();
  const { run } = useAction();
  return (
    <Touchable aria-label={`${name}: ${value}`} onPress={() => run(change)} style={styles.cell}>
      <View style={styles.words}>
        <Text variant="tab" color="secondary">
          {name}
        </Text>
        <View style={styles.value}>
          {dot && <Dot colour={dot} size={10} />}
          <Text variant="smallLabel" numberOfLines={1} style={styles.words}>
            {brief ?? value}
          </Text>
        </View>
      </View>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

/** Four settings in little height, each of which opens its chooser. */
export function DetailPanel({ details }: { details: Detail[] }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  const columns = room >= WIDTH_FOR.four ? 4 : room >= WIDTH_FOR.two ? 2 : 1;
  return (
    <View role="group" aria-label="Whole batch" style={styles.panel}>
      {details.map((detail, index) => (
        <View
          key={detail.name}
          style={[
            { width: `${100 / columns}%` },
            index % columns > 0 && styles.ruleBefore,
            index >= columns && styles.ruleAbove,
          ]}
        >
          <Cell {...detail} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: SHADOW.row,
  },
  ruleBefore: { borderLeftWidth: 1, borderColor: colors.divider },
  ruleAbove: { borderTopWidth: 1, borderColor: colors.divider },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 10,
  },
  words: { flex: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
