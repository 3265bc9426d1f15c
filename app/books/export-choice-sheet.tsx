import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { present } from '@/components/ui/overlays';
import { RowLine } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { bindingOf, BINDINGS, BOUND, roundedUp } from '@/core/books/binding';
import { bindingObstacle } from '@/core/books/obstacles';
import { INCH, lengthOn, MARGIN, measuresOf, PAPER_NAMES } from '@/core/books/paper';
import type { BookPlan } from '@/core/books/plan';
import { exportKindSchema, type Binding, type ExportKind } from '@/core/storage/records';
import { themedStyles } from '@/hooks/theme';

import { EXPORT_KINDS, orientationOf, ORIENTATIONS } from './names';

interface Fact {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function lengthFact({ contents: { book }, length }: BookPlan, binding: Binding): Fact {
  const obstacle = bindingObstacle(binding, length, book.landscape);
  const hindrance = { icon: 'information-circle-outline', color: 'accent' } as const;
  if (obstacle && obstacle.kind !== 'tooShort') return { ...hindrance, text: obstacle.message };
  if (obstacle && !book.drawingPages)
    return { ...hindrance, text: `Needs ${BINDINGS[binding].fewestPages} pages, and this has ${length}` };
  const text = obstacle ? 'with pages for new drawings' : `at ${counted(roundedUp(binding, length), 'page')}`;
  return { icon: 'checkmark', color: 'success', text: `Long enough, ${text}` };
}

function factsOf(plan: BookPlan, exportAs: ExportKind): Fact[] {
  const { book } = plan.contents;
  const binding = bindingOf({ exportAs });
  const inner = binding ? `, ${lengthOn(book.paper, BOUND.innerMargin(plan.length) * INCH)} inside` : '';
  return [
    { icon: 'resize-outline', text: `${PAPER_NAMES[book.paper]}, ${measuresOf(book)}` },
    {
      icon: book.landscape ? 'tablet-landscape-outline' : 'tablet-portrait-outline',
      text: ORIENTATIONS[orientationOf(book)],
    },
    { icon: 'scan-outline', text: `Margins ${lengthOn(book.paper, MARGIN)}${inner}` },
    ...(binding ? [lengthFact(plan, binding)] : []),
  ];
}

function KindCard({ plan, kind, onPress }: { plan: BookPlan; kind: ExportKind; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { name, detail, icon } = EXPORT_KINDS[kind];
  const facts = factsOf(plan, kind);
  const selected = kind === plan.contents.book.exportAs;
  return (
    <Card
      role="radio"
      aria-checked={selected}
      aria-label={[name, detail, ...facts.map(({ text }) => text)].join('. ')}
      onPress={onPress}
      style={[styles.card, selected && styles.chosen]}
    >
      <RowLine label={name} detail={detail} icon={icon}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          color={selected ? 'accent' : 'outline'}
        />
      </RowLine>
      <View style={styles.facts}>
        {facts.map(({ icon: sign, text, color = 'secondary' }) => (
          <View key={sign} style={styles.fact}>
            <Icon name={sign} size={16} color={color} />
            <Text variant="meta" color={color} style={styles.words}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export const askExportKind = (plan: BookPlan): Promise<ExportKind | undefined> =>
  present<ExportKind>((close) => (
    <Sheet title="Export as" onClose={close}>
      {exportKindSchema.options.map((kind) => (
        <KindCard key={kind} plan={plan} kind={kind} onPress={() => close(kind)} />
      ))}
    </Sheet>
  ));

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 2, padding: 14, gap: 10 },
  chosen: { borderColor: colors.accent },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    rowGap: 4,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  fact: { flexDirection: 'row', gap: 6, maxWidth: '100%' },
  words: { flexShrink: 1 },
}));
