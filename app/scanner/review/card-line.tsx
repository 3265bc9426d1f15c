import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { choose } from '@/components/ui/dialogs';
import { useReportError } from '@/components/use-action';
import { marksOf } from '@/core/scanning/marks';
import type { Draft } from '@/core/storage/local-records';
import { useRecords } from '@/hooks/pegline';

import { SideScroller } from '../side-scroller';
import { MarkPill } from './marks';
import { Shortcut } from './shortcut';
import { useOffers } from './use-offers';

/** Marks and offers together. There is always room for one offer, and the menu holds them all. */
const MOST_IN_LINE = 2;

/** The one line under a card's picture: what to look at, and what else can be made of the photo. */
export function CardLine({ draft }: { draft: Draft }): ReactNode {
  const reportError = useReportError();
  // Not `useAction`: the next offer shows while the last one is still being written, and its tap must count.
  const run = (work: () => Promise<unknown>): void => void work().catch(reportError);
  const marks = useRecords((records) => marksOf(records, draft.id));
  const offers = useOffers(draft);
  const inLine = offers
    .filter(({ menuOnly }) => !menuOnly)
    .slice(0, Math.max(1, MOST_IN_LINE - marks.length));
  const openMenu = async (): Promise<void> => {
    const take = await choose(
      'This photo',
      offers.map(({ label, icon, take }) => ({ label, icon, value: take })),
    );
    await take?.();
  };
  return (
    <View style={styles.line}>
      <View style={styles.scroller}>
        <SideScroller bleed={0} gap={4}>
          {marks.map((mark) => (
            <MarkPill key={mark} mark={mark} ids={[draft.id]} />
          ))}
          {inLine.map(({ label, icon, take }) => (
            <Shortcut key={label} icon={icon} label={label} onPress={() => run(async () => take())} />
          ))}
        </SideScroller>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label="More for this photo"
        color="accent"
        onPress={() => run(openMenu)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  scroller: { flex: 1 },
});
