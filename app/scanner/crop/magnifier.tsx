import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { SHADOW } from '@/constants/theme';
import type { Point } from '@/core/base/geometry';
import type { Recipe } from '@/core/base/recipe';
import { themedStyles } from '@/hooks/theme';

import { OriginalPhoto } from './original-photo';
import { OutlineOverlay } from './outline-overlay';
import { onStage, type Stage } from './stage';

const ZOOM = 3;
const RADIUS = 52;
const RIM = 3;
const GLASS = { width: 2 * RADIUS, height: 2 * RADIUS };
/** From the finger to the middle of the glass. */
const OFFSET = 100;
const NOWHERE = { x: 0, y: 0 };

interface Props {
  recipe: Recipe;
  edge: DerivedValue<Point[]>;
  held: SharedValue<Point | null>;
  stage: Stage;
}

/** Shows what the finger hides: above it, or beside it near the top. */
export function Magnifier({ recipe, edge, held, stage }: Props): ReactNode {
  const styles = useStyles();
  const enlarged = { width: stage.photo.width * ZOOM, height: stage.photo.height * ZOOM };

  const place = useAnimatedStyle(() => {
    const { x, y } = onStage(held.get() ?? NOWHERE, stage);
    const rise = Math.min(OFFSET, y);
    const aside = Math.sqrt(OFFSET ** 2 - Math.max(0, rise) ** 2) * (x < stage.width / 2 ? 1 : -1);
    const translateX = Math.min(Math.max(x + aside, RADIUS / 2), stage.width - RADIUS / 2);
    return { opacity: held.get() ? 1 : 0, transform: [{ translateX }, { translateY: y - rise }] };
  });
  const pan = useAnimatedStyle(() => {
    const { x, y } = held.get() ?? NOWHERE;
    return {
      transform: [{ translateX: RADIUS - x * enlarged.width }, { translateY: RADIUS - y * enlarged.height }],
    };
  });
  const underGlass = useDerivedValue(() => {
    const centre = held.get() ?? NOWHERE;
    return edge.get().map(({ x, y }) => ({
      x: 0.5 + ((x - centre.x) * enlarged.width) / GLASS.width,
      y: 0.5 + ((y - centre.y) * enlarged.height) / GLASS.height,
    }));
  });

  return (
    <Animated.View testID="magnifier" style={[styles.glass, place]}>
      <Animated.View style={[styles.photo, pan]}>
        <OriginalPhoto recipe={recipe} size={enlarged} />
      </Animated.View>
      <OutlineOverlay outline={underGlass} size={GLASS} color="success" />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  glass: {
    position: 'absolute',
    left: -RADIUS - RIM,
    top: -RADIUS - RIM,
    width: 2 * (RADIUS + RIM),
    height: 2 * (RADIUS + RIM),
    borderRadius: RADIUS + RIM,
    borderWidth: RIM,
    borderColor: colors.text,
    backgroundColor: colors.page,
    boxShadow: SHADOW.paper,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute' },
}));
