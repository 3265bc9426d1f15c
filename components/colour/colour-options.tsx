import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { COLOUR_CHOICES, type ColourChoice } from '@/core/base/colour';
import type { ColourPreviews } from '@/core/pixels/light/jobs';
import { themedStyles } from '@/hooks/theme';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { COLOUR_NAMES } from './choices';
import { PreviewPicture } from './preview-picture';

/** Four names at their usual size fit side by side on a screen this wide. */
const NARROWEST_ROW = 320;

interface Props {
  previews: ColourPreviews | undefined;
  chosen: ColourChoice | null;
  onChoose(choice: ColourChoice): void;
}

export function ColourOptions({ previews, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.options}>
      {COLOUR_CHOICES.map((choice) => (
        <Touchable
          key={choice}
          role="radio"
          aria-label={COLOUR_NAMES[choice]}
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.option, width / fontScale < NARROWEST_ROW && styles.inPairs]}
        >
          <View style={[styles.mount, choice === chosen && styles.chosen]}>
            {previews && <PreviewPicture previews={previews} choice={choice} />}
            {choice === chosen && (
              <View style={styles.tick}>
                <Icon name="checkmark" size={14} color="onAccent" />
              </View>
            )}
          </View>
          <Text variant="meta" centred color={choice === chosen ? 'accent' : 'text'}>
            {COLOUR_NAMES[choice]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 4 },
  option: { flexGrow: 1, flexBasis: '20%', gap: 6 },
  inPairs: { flexBasis: '40%' },
  mount: {
    aspectRatio: 1,
    padding: 5,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  chosen: { borderColor: colors.accent },
  tick: {
    position: 'absolute',
    top: -7,
    right: -7,
    padding: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accent,
  },
}));
