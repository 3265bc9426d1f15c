import { useRef, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { ArtPicture } from '@/components/art/art-picture';
import { useContentWidth } from '@/components/art/grid-geometry';
import { Button } from '@/components/ui/button';
import { present } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/use-action';
import { PALETTES } from '@/constants/theme';
import { bylineOf, childOf } from '@/core/library/captions';
import { shownSize } from '@/core/pictures/shapes';
import { copyForSharing } from '@/core/pictures/share';
import { CARD_WIDTH, cardLayout } from '@/core/pixels/caption-card';
import type { Artwork } from '@/core/storage/records';
import { usePegline, useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';
import { ForcedScheme } from '@/hooks/theme';

const WIDEST_PREVIEW = 420;
const GROUND = PALETTES.light.inset;

function Caption({ artwork, width, ref }: { artwork: Artwork; width: number; ref?: Ref<View> }): ReactNode {
  const child = useRecords((records) => childOf(records, artwork));
  const type = (share: number): object => ({ fontSize: share * width, lineHeight: 1.4 * share * width });
  return (
    <ForcedScheme value="light">
      <View ref={ref} collapsable={false} style={{ width, padding: width * 0.05, backgroundColor: GROUND }}>
        {!!artwork.title && (
          <Text variant="sheetTitle" centred allowFontScaling={false} style={type(0.062)}>
            {artwork.title}
          </Text>
        )}
        <Text color="secondary" centred allowFontScaling={false} style={type(0.036)}>
          {bylineOf(artwork, child)}
        </Text>
      </View>
    </ForcedScheme>
  );
}

function CardSheet({ artwork, close }: { artwork: Artwork; close(): void }): ReactNode {
  const pegline = usePegline();
  const { share } = useServices();
  const { run, busy } = useAction();
  const fullSizeCaption = useRef<View>(null);
  const size = useRecords((records) => shownSize(records, artwork.id));
  const width = Math.min(useContentWidth(), WIDEST_PREVIEW);
  const { art, margin } = cardLayout(size ?? { width, height: width }, width);

  // The system sets the words, in any script, and the art goes on at its own quality.
  const send = async (): Promise<void> => {
    const captionUri = await captureRef(fullSizeCaption, { format: 'png', useRenderInContext: true });
    await share(await copyForSharing(pegline, artwork.id, { captionUri, ground: GROUND }), 'image/jpeg');
    close();
  };

  return (
    <>
      <View aria-hidden style={styles.offScreen}>
        <Caption ref={fullSizeCaption} artwork={artwork} width={CARD_WIDTH / PixelRatio.get()} />
      </View>
      <Sheet
        title="Share as a card"
        onClose={close}
        footer={<Button label="Share card" icon="share-outline" busy={busy} onPress={() => run(send)} />}
      >
        <View style={[styles.card, { paddingTop: margin }]}>
          <ArtPicture full flat id={artwork.id} box={art} />
          <Caption artwork={artwork} width={width} />
        </View>
      </Sheet>
    </>
  );
}

/** Shows the piece on a card with its caption, and shares that as a picture. The note stays private. */
export const offerCard = (artwork: Artwork): Promise<unknown> =>
  present((close) => <CardSheet artwork={artwork} close={close} />);

const styles = StyleSheet.create({
  card: { alignSelf: 'center', alignItems: 'center', backgroundColor: GROUND },
  offScreen: { position: 'absolute', right: '100%' },
});
