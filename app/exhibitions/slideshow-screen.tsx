import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { PALETTES } from '@/constants/theme';
import type { Size } from '@/core/base/geometry';
import { slideAt, slidesAround } from '@/core/exhibitions/slides';
import { childOf, describeArtwork } from '@/core/library/captions';
import type { Exhibition } from '@/core/storage/records';
import { useRecords } from '@/hooks/pegline';
import { ForcedScheme } from '@/hooks/theme';

import { Slide } from './slide';
import { SlideshowControls } from './slideshow-controls';
import { Spotlight } from './spotlight';
import { useExhibition } from './use-exhibition';
import { useSlideshow } from './use-slideshow';

const FADE_MS = { byItself: 1000, byHand: 280 };
const SWIPE_DISTANCE = 40;
/** Left free above and below the art. A phone on its side can't spare it, and there the controls overlap. */
const CONTROLS_HEIGHT = 96;

/** The middle of the wall, clear of notches and controls. */
function useHangingRoom(): Size {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clear = height - 2 * Math.max(top, bottom);
  return {
    width: 0.92 * (width - 2 * Math.max(left, right)),
    height: clear < 5 * CONTROLS_HEIGHT ? 0.92 * clear : clear - 2 * CONTROLS_HEIGHT,
  };
}

function Gallery({ exhibition, ids }: { exhibition: Exhibition; ids: string[] }): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const room = useHangingRoom();
  const show = useSlideshow(exhibition.slideSeconds);
  const current = slideAt(show.step, ids.length);
  const description = useRecords((records) => {
    const artwork = records.artworks.get(ids[current]);
    return artwork && describeArtwork(artwork, childOf(records, artwork));
  });

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationX, translationY }, completed) => {
      if (!completed) return;
      const sideways = Math.abs(translationX);
      if (translationY > Math.max(sideways, 3 * SWIPE_DISTANCE)) navigation.goBack();
      else if (sideways > SWIPE_DISTANCE) show.turn(-Math.sign(translationX));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => show.showControls(!show.controlsShown));

  return (
    <View style={styles.wall}>
      {focused && <StatusBar hidden style="light" />}
      <Spotlight />
      <GestureDetector gesture={Gesture.Race(swipe, tap)}>
        <View
          testID="gallery-wall"
          accessible
          role="img"
          aria-label={description}
          accessibilityHint="Double-tap to pause and show the controls"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={show.togglePause}
          onAccessibilityTap={show.togglePause}
          onAccessibilityEscape={navigation.goBack}
          style={StyleSheet.absoluteFill}
        >
          {slidesAround(show.step, ids.length).map((index) => (
            <Slide
              key={ids[index]}
              id={ids[index]}
              room={room}
              shown={index === current}
              captioned={exhibition.showCaptions}
              fadeMs={show.byHand ? FADE_MS.byHand : FADE_MS.byItself}
            />
          ))}
        </View>
      </GestureDetector>
      <SlideshowControls
        name={exhibition.name}
        place={`${current + 1} of ${ids.length}`}
        show={show}
        onExit={navigation.goBack}
      />
    </View>
  );
}

export function SlideshowScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { exhibition, ids } = useExhibition(route.params.id);
  // Sync can empty or delete an exhibition while it plays.
  if (!exhibition || ids.length === 0) {
    return (
      <Screen fill title="Exhibition">
        <EmptyState title="Nothing to show" message="This exhibition has no pieces any more." />
      </Screen>
    );
  }
  return (
    <ForcedScheme value="dark">
      <Gallery exhibition={exhibition} ids={ids} />
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, backgroundColor: PALETTES.dark.page },
});
