import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/hooks/theme';

export function ShutterButton({ disabled, onPress }: { disabled: boolean; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable instant aria-label="Take photo" disabled={disabled} onPress={onPress} style={styles.ring}>
      <View style={[styles.disc, disabled && styles.waiting]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: { padding: 4, borderRadius: 40, borderWidth: 3, borderColor: colors.rose },
  disc: { width: 62, height: 62, borderRadius: 31, backgroundColor: colors.text },
  waiting: { backgroundColor: colors.divider },
}));
