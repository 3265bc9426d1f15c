import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';
import { fromMadeOn, isMadeOn, toMadeOn } from '@/core/base/made-on';
import type { DayPickerProps } from '@/hooks/services';
import { useColors } from '@/hooks/theme';

export function DayPicker({ value, onChange }: DayPickerProps): ReactNode {
  const { card, text, outline } = useColors();
  return (
    <input
      type="date"
      aria-label="Day made"
      defaultValue={toMadeOn(value)}
      onChange={({ target }) => isMadeOn(target.value) && onChange(fromMadeOn(target.value))}
      style={{
        padding: 14,
        font: '16px system-ui',
        color: text,
        background: card,
        border: `1px solid ${outline}`,
        borderRadius: RADIUS.button,
      }}
    />
  );
}
