import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ForcedScheme } from '@/hooks/theme';

/** Keeps a screen, and the status bar over it, dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ForcedScheme value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </ForcedScheme>
  );
}
