import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { PALETTES } from '@/constants/theme';
import { slideAt, slidesAround } from '@/core/exhibitions/slides';
import { childOf, describeArtwork } from '@/core/library/captions';
import type { Exhibition } from '@/core/storage/records';
import { useRecords } from '@/hooks/pegline';
import { ForcedScheme } from '@/hooks/theme';

import { Slide } from './slide';
import { SlideVoice } from './slide-voice';
import { SlideshowControls } from './slideshow-controls';
import { Spotlight } from './spotlight';
import { TitleSlide } from './title-slide';
import { useExhibition } from './use-exhibition';
import { useSlideshow } from './use-slideshow';

const FADE_MS = { byItself: 1000, byHand: 280 };
const SWIPE_DISTANCE = 40;

function Gallery({ exhibition, ids }: { exhibition: Exhibition; ids: string[] }): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const show = useSlideshow(exhibition, ids);
  const current = show.step === null ? -1 : slideAt(show.step, ids.length);
  const fadeMs = show.byHand ? FADE_MS.byHand : FADE_MS.byItself;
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
          aria-label={description ?? exhibition.name}
          accessibilityHint="Double-tap to pause and show the controls"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={show.togglePause}
          onAccessibilityTap={show.togglePause}
          onAccessibilityEscape={navigation.goBack}
          style={StyleSheet.absoluteFill}
        >
          <TitleSlide name={exhibition.name} ids={ids} shown={current < 0} fadeMs={fadeMs} />
          {slidesAround(show.step ?? 0, ids.length).map((index) => (
            <Slide
              key={ids[index]}
              id={ids[index]}
              shown={index === current}
              captioned={exhibition.showCaptions}
              fadeMs={fadeMs}
            />
          ))}
        </View>
      </GestureDetector>
      {show.note && (
        <SlideVoice key={show.step} note={show.note} playing={show.playing} onEnd={show.onNoteEnd} />
      )}
      <SlideshowControls
        place={current < 0 ? undefined : `${current + 1} of ${ids.length}`}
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
