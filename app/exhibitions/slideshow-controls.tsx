import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/round-button';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { GAP, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { Fade } from './fade';
import { useHanging } from './hanging';
import type { Slideshow } from './use-slideshow';

interface Props {
  /** "3 of 12". The title slide has none. */
  place?: string;
  show: Slideshow;
  onExit(): void;
}

export function SlideshowControls({ place, show, onExit }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { sideways } = useHanging();
  const turn = (steps: number): void => {
    show.turn(steps);
    show.showControls(true);
  };
  return (
    <Fade
      shown={show.controlsShown}
      duration={300}
      style={[
        styles.layer,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.header}>
        <IconButton icon="close" ground="inset" label="Exit slideshow" onPress={onExit} />
        {!!place && (
          <View style={styles.words}>
            <Text variant="meta" color="secondary">
              {show.paused ? `Paused · ${place}` : place}
            </Text>
          </View>
        )}
      </View>
      <View testID="transport" style={[styles.transport, sideways && styles.inCorner]}>
        <IconButton instant icon="play-skip-back" label="Previous piece" onPress={() => turn(-1)} />
        <RoundButton
          icon={show.paused ? 'play' : 'pause'}
          label={show.paused ? 'Resume' : 'Pause'}
          onPress={show.togglePause}
        />
        <IconButton instant icon="play-skip-forward" label="Next piece" onPress={() => turn(1)} />
      </View>
    </Fade>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP, padding: 16 },
  inCorner: { alignSelf: 'flex-end', marginRight: GAP },
  // On a ground of their own, since they can lie over the art.
  words: {
    flexShrink: 1,
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 16,
    marginBottom: 16,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
