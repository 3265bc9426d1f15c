import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from '@/components/ui/appear';
import { IconButton } from '@/components/ui/button';
import { present, useSystemBack } from '@/components/ui/overlays';
import { Text } from '@/components/ui/text';
import { GUTTER, SHADOW } from '@/constants/theme';
import { fitInside } from '@/core/base/geometry';
import { themedStyles } from '@/hooks/theme';

import { useZoom } from '../artwork/use-zoom';
import { wordsOn, type Side } from './leaves';
import { PageView } from './page-view';

const BAR = 60;
const EDGE = 10;
/** A page is drawn at this many screen points to a printed one and then scaled, so its words stay sharp when enlarged. */
const DRAWN_SCALE = 1.5;

function CloseLook({ sides, first, close }: { sides: Side[]; first: number; close(): void }): ReactNode {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  useSystemBack(close);

  const { name, layOut } = sides[index];
  const page = layOut();
  const stage = { width: frame.width, height: frame.height - top - bottom - 2 * BAR };
  const size = fitInside(page, { width: stage.width - 2 * EDGE, height: stage.height - 2 * EDGE });
  const zoom = useZoom(name, size, stage);
  const drawn = page.width * DRAWN_SCALE;

  return (
    <Appear
      role="dialog"
      aria-modal
      aria-label="A closer look"
      onAccessibilityEscape={close}
      style={[styles.screen, { paddingTop: top }]}
    >
      <View style={[styles.bar, styles.header]}>
        <Text aria-live="polite" variant="cardTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <IconButton icon="close" label="Close" onPress={close} />
      </View>
      <GestureDetector gesture={Gesture.Race(zoom.pinchAndDrag, zoom.doubleTap)}>
        <View collapsable={false} style={[styles.centred, styles.stage, stage]}>
          <Animated.View
            accessible
            role="img"
            aria-label={wordsOn(page) || name}
            style={[styles.centred, styles.paper, size, zoom.style]}
          >
            <View style={{ position: 'absolute', transform: [{ scale: size.width / drawn }] }}>
              <PageView page={page} width={drawn} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.bar, styles.controls]}>
        <IconButton
          instant
          icon="chevron-back"
          ground="inset"
          label="Previous page"
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <IconButton
          icon={zoom.zoomed ? 'contract-outline' : 'search-outline'}
          ground="inset"
          label={zoom.zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={zoom.toggle}
        />
        <IconButton
          instant
          icon="chevron-forward"
          ground="inset"
          label="Next page"
          disabled={index === sides.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
    </Appear>
  );
}

/** One page at a time on the whole screen, to enlarge and proofread. */
export const lookClosely = (sides: Side[], first: number): Promise<void> =>
  present<void>((close) => <CloseLook sides={sides} first={first} close={close} />);

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: { height: BAR, flexDirection: 'row', alignItems: 'center' },
  header: { paddingLeft: GUTTER, paddingRight: 14 },
  name: { flex: 1 },
  controls: { justifyContent: 'center', gap: GUTTER },
  centred: { alignItems: 'center', justifyContent: 'center' },
  stage: { overflow: 'hidden' },
  paper: { boxShadow: SHADOW.paper },
}));
