import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { setMonth } from 'date-fns/setMonth';
import { setYear } from 'date-fns/setYear';
import range from 'lodash/range';
import { useState, type ReactNode } from 'react';

import {
  formatMadeOn,
  fromMadeOn,
  precisionOf,
  toMadeOn,
  type MadeOn,
  type Precision,
} from '@/core/base/made-on';
import { useServices } from '@/hooks/services';

import { ButtonRow } from '../ui/button';
import { Chip, Chips } from '../ui/chip';
import { present, type Close } from '../ui/overlays';
import { Segments } from '../ui/segments';
import { Sheet } from '../ui/sheet';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';
import { PickerChip, type PickerProps } from './picker-chip';

const PRECISIONS: Record<Precision, string> = { day: 'Day', month: 'Month', year: 'Year' };
const RECENT_YEARS = 8;

function DateSheet({ current, close }: { current: MadeOn; close: Close<MadeOn> }): ReactNode {
  const { DayPicker, now } = useServices();
  const [today] = useState(() => new Date(now()));
  const [precision, setPrecision] = useState(precisionOf(current));
  const [date, setDate] = useState(fromMadeOn(current));
  const change = (next: Date): void => setDate(min([next, today]));
  const months = range(date.getFullYear() === today.getFullYear() ? today.getMonth() + 1 : 12);

  return (
    <Sheet
      title="Date made"
      onClose={close}
      footer={
        <ButtonRow
          buttons={[
            { label: 'Cancel', kind: 'quiet', onPress: close },
            { label: 'Set date', onPress: () => close(toMadeOn(date, precision)) },
          ]}
        />
      }
    >
      <Text variant="small" color="secondary">
        Not sure of the day? A month or a year will do.
      </Text>
      <Segments label="How exact" options={PRECISIONS} value={precision} onChange={setPrecision} />
      {precision === 'day' ? (
        <DayPicker value={date} onChange={change} />
      ) : (
        <Stepper
          value={date.getFullYear()}
          min={1900}
          max={today.getFullYear()}
          lessLabel="Earlier year"
          moreLabel="Later year"
          onChange={(year) => change(setYear(date, year))}
        />
      )}
      {precision === 'year' && (
        <Chips>
          {range(today.getFullYear(), today.getFullYear() - RECENT_YEARS).map((year) => (
            <Chip
              key={year}
              role="radio"
              label={String(year)}
              selected={year === date.getFullYear()}
              onPress={() => change(setYear(date, year))}
            />
          ))}
        </Chips>
      )}
      {precision === 'month' && (
        <Chips>
          {months.map((month) => (
            <Chip
              key={month}
              role="radio"
              label={format(setMonth(date, month), 'MMM')}
              selected={month === date.getMonth()}
              onPress={() => change(setMonth(date, month))}
            />
          ))}
        </Chips>
      )}
    </Sheet>
  );
}

export const pickDate = (current: MadeOn): Promise<MadeOn | undefined> =>
  present<MadeOn>((close) => <DateSheet current={current} close={close} />);

export function DatePicker({ value, onChange }: PickerProps<MadeOn>): ReactNode {
  return (
    <PickerChip
      name="Date made"
      label={formatMadeOn(value)}
      icon="calendar-outline"
      pick={() => pickDate(value)}
      onChange={onChange}
    />
  );
}
