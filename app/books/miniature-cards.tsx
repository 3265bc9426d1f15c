import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { Card } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COLUMN_WIDTH, GUTTER, RADIUS, SHADOW } from '@/constants/theme';
import { fitInside } from '@/core/base/geometry';
import type { Page } from '@/core/books/page';
import { themedStyles } from '@/hooks/theme';

import type { Named } from './names';
import { PageView } from './page-view';

const SPACING = 6;
/** A card any narrower would break its name. */
const NARROWEST = 78;
const TALLEST_MINIATURE = 104;

interface Props<Value extends string> {
  label: string;
  options: Record<Value, Named>;
  value: Value;
  /** The page that shows a choice. Without one, its icon does. */
  pageOf(value: Value): Page | undefined;
  onChange(value: Value): void;
}

/** Choices side by side, each shown as a page of the user's own art. */
export function MiniatureCards<Value extends string>({
  label,
  options,
  value,
  pageOf,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const room = Math.min(useContentWidth(), COLUMN_WIDTH - 2 * GUTTER) + SPACING;
  const values = Object.keys(options) as Value[];
  const columns = room / values.length - SPACING >= NARROWEST * fontScale ? values.length : 2;
  const width = Math.floor(room / columns - SPACING);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.cards, columns < values.length && styles.wrapped]}
    >
      {values.map((option) => {
        const { name, detail, icon } = options[option];
        const page = pageOf(option);
        return (
          <Card
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={detail ? `${name}. ${detail}` : name}
            onPress={() => onChange(option)}
            style={[styles.card, { width }, option === value && styles.chosen]}
          >
            {page ? (
              <View style={styles.miniature}>
                <PageView
                  page={page}
                  width={fitInside(page, { width: width * 0.78, height: TALLEST_MINIATURE }).width}
                />
              </View>
            ) : (
              <IconTile name={icon} />
            )}
            <Text variant="smallLabel" centred style={styles.name}>
              {name}
            </Text>
            {!!detail && (
              <Text variant="tab" color="secondary" centred>
                {detail}
              </Text>
            )}
            {option === value && (
              <View style={styles.tick}>
                <Icon name="checkmark" size={14} color="onAccent" />
              </View>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { flexDirection: 'row', gap: SPACING },
  wrapped: { flexWrap: 'wrap' },
  card: {
    flexShrink: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.row,
  },
  chosen: { borderColor: colors.accent },
  miniature: { boxShadow: SHADOW.paper },
  name: { marginTop: 8 },
  tick: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 3,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));
