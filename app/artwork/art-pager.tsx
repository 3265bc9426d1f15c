import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ArtPicture } from '@/components/art/art-picture';
import { Turning } from '@/components/art/turning';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TOUCH } from '@/constants/theme';
import { fitInside, type Size } from '@/core/base/geometry';
import { childOf, describeArtwork } from '@/core/library/captions';
import { shownSize } from '@/core/pictures/shapes';
import type { Artwork } from '@/core/storage/records';
import { useRecords } from '@/hooks/pegline';

import { useZoom } from './use-zoom';

export const CONTROLS_HEIGHT = TOUCH + 6;
const SLIDE = { duration: 220 };
/** A flick counts for as far as it would carry in this time. */
const FLICK_SECONDS = 0.15;

interface Props {
  artwork: Artwork;
  /** The pieces to swipe through, this one among them. */
  ids: string[];
  stage: Size;
  /** The space kept clear around the picture. */
  margin: number;
  /** Answers whether it did move on to that piece. */
  onTurnTo(id: string): Promise<boolean>;
  onTap?: () => void;
  /** The last of the buttons under the picture. */
  corner: ReactNode;
}

/** A piece at full size, to zoom into and to swipe on from. The buttons below it do what each gesture does. */
export function ArtPager({ artwork, ids, stage, margin, onTurnTo, onTap, corner }: Props): ReactNode {
  const { width } = stage;
  const box = { width: width - 2 * margin, height: stage.height - 2 * margin };
  const picture = useRecords(({ pictures }) => pictures.get(artwork.id));
  const size = useRecords((records) => shownSize(records, artwork.id));
  const child = useRecords((records) => childOf(records, artwork));
  const shown = fitInside(size ?? box, box);
  const zoom = useZoom(`${artwork.id} ${artwork.rotation} ${picture?.cropKey}`, shown, stage);

  // Pages lie side by side from the one first opened, so none has to move when the current one changes.
  const index = ids.indexOf(artwork.id);
  const last = ids.length - 1;
  const [origin] = useState(index);
  const rest = (origin - index) * width;
  const slide = useSharedValue(rest);
  useEffect(() => slide.set(withTiming(rest, SLIDE)), [slide, rest]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }] }));

  const turn = async (by: number): Promise<void> => {
    if (!(await onTurnTo(ids[index + by]))) slide.set(withTiming(rest, SLIDE));
  };
  const swipe = Gesture.Pan()
    .enabled(!zoom.zoomed)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onChange(({ translationX }) => {
      'worklet';
      const pastTheEnd = index === (translationX > 0 ? 0 : last);
      slide.set(rest + translationX / (pastTheEnd ? 4 : 1));
    })
    .onEnd(({ translationX, velocityX }, finished) => {
      'worklet';
      const reach = translationX + velocityX * FLICK_SECONDS;
      const goes = finished && Math.abs(reach) > width / 3 && index !== (reach > 0 ? 0 : last);
      const by = goes ? -Math.sign(reach) : 0;
      slide.set(withTiming(rest - by * width, SLIDE));
      if (goes) scheduleOnRN(turn, by);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(() => onTap?.());

  return (
    <>
      <GestureDetector
        gesture={Gesture.Race(zoom.pinchAndDrag, swipe, Gesture.Exclusive(zoom.doubleTap, tap))}
        touchAction={zoom.zoomed ? 'none' : 'pan-y'}
      >
        <View
          accessible
          role="img"
          aria-label={describeArtwork(artwork, child)}
          collapsable={false}
          style={[styles.stage, stage]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
            <Animated.View style={[StyleSheet.absoluteFill, sliding]}>
              {[index - 1, index, index + 1]
                .filter((place) => place >= 0 && place <= last)
                .map((place) => (
                  <Page
                    key={ids[place]}
                    id={ids[place]}
                    box={box}
                    left={(place - origin) * width + margin}
                    top={margin}
                    current={place === index}
                  />
                ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={zoom.zoomed ? 'contract-outline' : 'search-outline'}
          label={zoom.zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={zoom.toggle}
        />
        <View style={styles.paging}>
          <IconButton
            instant
            icon="chevron-back"
            label="Previous piece"
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <Text variant="meta" color="secondary" centred style={styles.place}>
            {(index + 1).toLocaleString('en')} of {ids.length.toLocaleString('en')}
          </Text>
          <IconButton
            instant
            icon="chevron-forward"
            label="Next piece"
            disabled={index === last}
            onPress={() => turn(1)}
          />
        </View>
        {corner}
      </View>
    </>
  );
}

interface PageProps {
  id: string;
  box: Size;
  left: number;
  top: number;
  current: boolean;
}

/** Only the current page holds all its pixels, which are some 25 MB. */
function Page({ id, box, left, top, current }: PageProps): ReactNode {
  const rotation = useRecords(({ artworks }) => artworks.get(id)?.rotation ?? 0);
  return (
    <View testID={current ? 'current-piece' : undefined} style={[styles.page, { left, top }]}>
      <Turning id={id} rotation={rotation}>
        <ArtPicture full zoomable={current} id={id} box={box} />
      </Turning>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  page: { position: 'absolute' },
  controls: {
    minHeight: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: 6,
  },
  paging: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  place: { flexShrink: 1 },
});
