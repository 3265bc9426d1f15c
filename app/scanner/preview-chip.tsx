import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';

/** Switches an editor between the photo and the picture that will be kept. */
export function PreviewChip({ on, onChange }: { on: boolean; onChange(on: boolean): void }): ReactNode {
  return (
    <Chip role="checkbox" label="Preview" icon="eye-outline" selected={on} onPress={() => onChange(!on)} />
  );
}
