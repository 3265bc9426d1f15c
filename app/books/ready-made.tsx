import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { present } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { GAP, RADIUS } from '@/constants/theme';
import { counted } from '@/core/base/words';
import { createBook } from '@/core/books/books';
import { measuresOf } from '@/core/books/paper';
import { planOf, type BookPlan } from '@/core/books/plan';
import { designOf, sketchOf, type ReadyMade } from '@/core/books/ready-made';
import { usePegline } from '@/hooks/pegline';
import { themedStyles } from '@/hooks/theme';

import { BookCover } from './book-cover';
import { describeLength } from './leaves';
import { PageStrip } from './page-strip';

const CARD_PADDING = 8;

const askToTake = (plan: BookPlan): Promise<boolean | undefined> =>
  present<boolean>((close) => (
    <Sheet
      title={plan.contents.book.title}
      onClose={close}
      footer={<Button label="Make this book" onPress={() => close(true)} />}
    >
      <PageStrip plan={plan} />
      <Text variant="smallLabel">{describeLength(plan)}</Text>
      <Text variant="small" color="secondary">
        A hardcover, {measuresOf(plan.contents.book)}, with your notes printed as stories. You can change all
        of it.
      </Text>
    </Sheet>
  ));

function ReadyMadeCard({ offer, width }: { offer: ReadyMade; width: number }): ReactNode {
  const styles = useStyles();
  const pegline = usePegline();
  const navigation = useNavigation();
  const { run } = useAction();
  const sketch = useMemo(() => sketchOf(pegline, offer), [pegline, offer]);
  const { title } = offer.design;
  const pieces = counted(offer.artworkIds.length, 'piece');
  const side = width - 2 * CARD_PADDING;

  const look = async (): Promise<void> => {
    const { design, contents } = designOf(pegline, offer);
    if (!(await askToTake(planOf(contents)))) return;
    const { id } = await createBook(pegline, design, offer.artworkIds);
    navigation.navigate('BookEditor', { id });
  };
  return (
    <Card
      testID="ready-made"
      aria-label={`${title}. Ready-made, ${pieces}`}
      onPress={() => run(look)}
      style={[styles.card, { width }]}
    >
      <View style={[styles.mount, { height: side }]}>
        <BookCover contents={sketch} room={{ width: side * 0.86, height: side * 0.86 }} />
      </View>
      <View style={styles.words}>
        <Text variant="cardTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="meta" color="secondary">
          {pieces}
        </Text>
      </View>
    </Card>
  );
}

/** One row of the books on offer, each on a card of the given width. */
export function ReadyMadeRow({ offers, width }: { offers: ReadyMade[]; width: number }): ReactNode {
  return (
    <View style={useStyles().row}>
      {offers.map((offer, index) => (
        <ReadyMadeCard key={index} offer={offer} width={width} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
  card: { padding: CARD_PADDING, gap: 8 },
  mount: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inset,
  },
  words: { paddingHorizontal: 6, paddingBottom: 6 },
}));
