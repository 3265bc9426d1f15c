import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TOUCH } from '@/constants/theme';

/** A command as a few quiet words. */
export function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon?: IconName;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      {icon && <Icon name={icon} size={16} />}
      <Text variant="smallLabel" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 8 },
});
