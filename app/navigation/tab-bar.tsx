import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GAP, RADIUS, SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { AddButton } from '../scanner/add-button';

const HEIGHT = 64;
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
      <View style={[styles.add, { bottom: insets.bottom + HEIGHT + GAP }]}>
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
    boxShadow: SHADOW.button,
  },
  tab: { flex: 1, maxWidth: 128, height: HEIGHT, justifyContent: 'center' },
  face: { alignItems: 'center', gap: 2 },
  add: { position: 'absolute', alignSelf: 'center' },
}));
