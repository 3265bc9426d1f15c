import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ArtPicture } from '@/components/art/art-picture';
import { useContentWidth } from '@/components/art/grid-geometry';
import { Button } from '@/components/ui/button';
import { present } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { PALETTES } from '@/constants/theme';
import { fitInside } from '@/core/base/geometry';
import { bylineOf, childOf } from '@/core/library/captions';
import { shownSize } from '@/core/pictures/shapes';
import { sharingPath } from '@/core/pictures/share';
import type { Artwork } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { ForcedScheme } from '@/hooks/theme';

const WIDEST = 480;
const MARGIN = 22;

function CardSheet({ artwork, close }: { artwork: Artwork; close(): void }): ReactNode {
  const { store, fileKeeper } = usePegline();
  const { files, share } = useServices();
  const { run, busy } = useAction();
  const card = useRef<View>(null);
  const child = useRecords((records) => childOf(records, artwork));
  const size = useRecords((records) => shownSize(records, artwork.id));
  const width = Math.min(useContentWidth(), WIDEST);
  const room = { width: width - 2 * MARGIN, height: Math.max(width, useWindowDimensions().height / 2) };

  const send = async (): Promise<void> => {
    const uri = await captureRef(card, { format: 'jpg', quality: 0.95 });
    const path = sharingPath(store.getState(), artwork, ' card');
    await fileKeeper.withNewFiles(async (newFiles) =>
      files.move(await newFiles.adopt('temp', 'jpg', uri), path),
    );
    await share(path, 'image/jpeg');
    close();
  };

  return (
    <Sheet
      title="Share as a card"
      onClose={close}
      footer={<Button label="Share card" icon="share-outline" busy={busy} onPress={() => run(send)} />}
    >
      <ForcedScheme value="light">
        <View ref={card} collapsable={false} style={[styles.card, { width }]}>
          <ArtPicture full flat id={artwork.id} box={fitInside(size ?? room, room)} />
          <View style={styles.caption}>
            {!!artwork.title && (
              <Text variant="sheetTitle" centred>
                {artwork.title}
              </Text>
            )}
            <Text variant="small" color="secondary" centred>
              {bylineOf(artwork, child)}
            </Text>
          </View>
        </View>
      </ForcedScheme>
    </Sheet>
  );
}

/** Shows the piece on a card with its caption, and shares that as a picture. The note stays private. */
export const offerCard = (artwork: Artwork): Promise<unknown> =>
  present((close) => <CardSheet artwork={artwork} close={close} />);

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: 16,
    padding: MARGIN,
    backgroundColor: PALETTES.light.inset,
  },
  caption: { alignSelf: 'stretch' },
});
