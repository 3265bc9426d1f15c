import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Row } from '@/components/ui/row';
import { formatMadeOn, toMadeOn } from '@/core/base/made-on';
import type { DayPickerProps } from '@/hooks/services';
import { useColors, useScheme } from '@/hooks/theme';

/** iOS shows its calendar in place; Android has one only as a dialog. */
export function DayPicker({ value, onChange }: DayPickerProps): ReactNode {
  const { accent } = useColors();
  const scheme = useScheme();
  const calendar = {
    value,
    maximumDate: new Date(),
    onValueChange: (_: unknown, day: Date) => onChange(day),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...calendar} display="inline" accentColor={accent} themeVariant={scheme} />;
  return (
    <Row
      icon="calendar-outline"
      label={formatMadeOn(toMadeOn(value))}
      detail="Choose a day"
      onPress={() => DateTimePickerAndroid.open(calendar)}
    />
  );
}
