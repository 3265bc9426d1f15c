import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface Props {
  /** The parent's padding, which the line runs on into when it is too long. */
  bleed: number;
  gap: number;
  children: ReactNode;
}

/** Controls on one line that never wraps. */
export function SideScroller({ bleed, gap, children }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -bleed }}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'center', gap, paddingHorizontal: bleed }}
    >
      {children}
    </ScrollView>
  );
}
