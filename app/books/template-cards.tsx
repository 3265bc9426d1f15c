import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useContentWidth } from '@/components/art/grid-geometry';
import { Card } from '@/components/ui/card';
import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COLUMN_WIDTH, GUTTER, RADIUS, SHADOW } from '@/constants/theme';
import { inPrintOrder, type BookContents } from '@/core/books/contents';
import { layOutPage } from '@/core/books/layout';
import type { Page } from '@/core/books/page';
import { templateSchema, type Template } from '@/core/storage/records';
import { themedStyles } from '@/hooks/theme';

import { PageView } from './page-view';

const TEMPLATES: Record<Template, { name: string; detail: string; icon: IconName }> = {
  minimal: { name: 'Minimal', detail: 'One a page', icon: 'image-outline' },
  grid: { name: 'Grid', detail: 'Four a page', icon: 'grid-outline' },
  timeline: { name: 'Timeline', detail: 'By date', icon: 'calendar-outline' },
};
const SPACING = 8;

const firstPageIn = (template: Template, contents: BookContents): Page =>
  layOutPage(
    { ...contents, book: { ...contents.book, template }, pieces: inPrintOrder(template, contents.pieces) },
    0,
    { watermark: false },
  );

interface Props {
  contents: BookContents;
  onChange(template: Template): void;
}

/** Each template, shown as this book's own first page. */
export function TemplateCards({ contents, onChange }: Props): ReactNode {
  const styles = useStyles();
  const room = Math.min(useContentWidth(), COLUMN_WIDTH - 2 * GUTTER) - 2 * SPACING;
  return (
    <View role="radiogroup" aria-label="Template" style={styles.cards}>
      {templateSchema.options.map((template) => {
        const { name, detail, icon } = TEMPLATES[template];
        const selected = template === contents.book.template;
        return (
          <Card
            key={template}
            role="radio"
            aria-checked={selected}
            aria-label={`${name}. ${detail}`}
            onPress={() => onChange(template)}
            style={[styles.card, { minWidth: Math.floor(room / 3) }, selected && styles.chosen]}
          >
            {contents.pieces.length === 0 ? (
              <IconTile name={icon} />
            ) : (
              <View style={styles.miniature}>
                <PageView page={firstPageIn(template, contents)} width={(room / 3) * 0.74} />
              </View>
            )}
            <Text variant="smallLabel" style={styles.name}>
              {name}
            </Text>
            <Text variant="meta" color="secondary">
              {detail}
            </Text>
            {selected && (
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
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: RADIUS.row,
  },
  chosen: { borderColor: colors.accent },
  miniature: { boxShadow: SHADOW.paper },
  name: { marginTop: 8 },
  tick: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 4,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));
