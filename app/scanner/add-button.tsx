import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { choose } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useAction } from '@/components/use-action';
import { SHADOW } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';

import { useAdd } from './use-add';
import { useRecoveredImport } from './use-import';

export function AddButton(): ReactNode {
  const styles = useStyles();
  const addBy = useAdd();
  const { run } = useAction();
  useRecoveredImport();
  const angle = useSharedValue(0);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  const add = async (): Promise<void> => {
    angle.set(withTiming(45));
    const way = await choose('Add artwork', [
      { value: 'single', label: 'Scan', detail: 'One piece, cropped and straightened', icon: 'scan-outline' },
      {
        value: 'batch',
        label: 'Batch scan',
        detail: 'A whole pile, one after another',
        icon: 'copy-outline',
      },
      {
        value: 'import',
        label: 'Import from photos',
        detail: 'Pictures you have already taken',
        icon: 'images-outline',
      },
    ]);
    angle.set(withTiming(0));
    if (way) addBy(way);
  };

  return (
    <Touchable aria-label="Add" feel="commit" onPress={() => run(add)} style={styles.button}>
      <Animated.View style={turning}>
        <Icon name="add" size={28} color="onAccent" />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: SHADOW.button,
  },
}));
