import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/theme';

import { AddButton } from '../scanner/add-button';

const HEIGHT = 64;
/** How far the Add button dips into the bar. The tabs' touch areas start below it. */
const DIP = 6;
const CRADLE = {
  width: 168,
  height: 66,
  outline: 'M0 65C30 65 43 60 46 41a38.2 38.2 0 0 1 76 0C125 60 138 65 168 65',
};
const ICONS = {
  Library: 'images',
  Albums: 'albums',
  Books: 'book',
  Exhibitions: 'easel',
  Settings: 'settings',
} as const;

type TabName = keyof typeof ICONS;

function Tab({ name, active, onPress }: { name: TabName; active: boolean; onPress(): void }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const springy = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = active ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.95))}
      onPressOut={() => scale.set(withSpring(1))}
      style={styles.tab}
    >
      <Animated.View style={[styles.face, springy]}>
        <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={26} color={color} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {name}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

/** The bar rises round the Add button, which so stands clear of the art that scrolls behind it. */
function Cradle({ bottom }: { bottom: number }): ReactNode {
  const styles = useStyles();
  const { card, divider } = useColors();
  return (
    <View aria-hidden style={[styles.add, styles.untouchable, { bottom }]}>
      <Svg width={CRADLE.width} height={CRADLE.height}>
        <Path d={CRADLE.outline} fill="none" stroke={divider} strokeWidth={2} />
        <Path d={`${CRADLE.outline}v1H0z`} fill={card} />
      </Svg>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            active={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          />
        ))}
      </View>
      <Cradle bottom={insets.bottom + HEIGHT - 1} />
      <View style={[styles.add, { bottom: insets.bottom + HEIGHT - DIP }]}>
        <AddButton />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.chip,
    borderTopRightRadius: RADIUS.chip,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.divider}, ${SHADOW.button}`,
  },
  tab: { flex: 1, maxWidth: 128, height: HEIGHT - DIP, marginTop: DIP, justifyContent: 'center' },
  face: { alignItems: 'center', gap: 2 },
  untouchable: { pointerEvents: 'none' },
  add: { position: 'absolute', alignSelf: 'center' },
}));
