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
import { childOf } from '@/core/library/captions';
import { useRecords } from '@/hooks/pegline';
import { useServices } from '@/hooks/services';

import { ButtonRow } from '../ui/button';
import { Chip, Chips } from '../ui/chip';
import { present, type Close } from '../ui/overlays';
import { Segments } from '../ui/segments';
import { Sheet } from '../ui/sheet';
import { Stepper } from '../ui/stepper';
import { Text } from '../ui/text';
import { PickerChip, type PickerProps } from './picker-chip';
import { AgeChips, YearChips } from './year-chips';

const PRECISIONS: Record<Precision, string> = { day: 'Day', month: 'Month', year: 'Year' };

interface SheetProps {
  current: MadeOn;
  childId: string | null;
  close: Close<MadeOn>;
}

function DateSheet({ current, childId, close }: SheetProps): ReactNode {
  const child = useRecords((records) => childOf(records, { childId }));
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
      {child && <AgeChips child={child} madeOn={current} onChoose={close} />}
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
        <YearChips year={date.getFullYear()} onChoose={(year) => change(setYear(date, year))} />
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

/** With a child, the date can also be given as that child's age. */
export const pickDate = (current: MadeOn, childId: string | null = null): Promise<MadeOn | undefined> =>
  present<MadeOn>((close) => <DateSheet current={current} childId={childId} close={close} />);

export function DatePicker({
  value,
  childId,
  onChange,
}: PickerProps<MadeOn> & { childId?: string | null }): ReactNode {
  return (
    <PickerChip
      name="Date made"
      label={formatMadeOn(value)}
      icon="calendar-outline"
      pick={() => pickDate(value, childId)}
      onChange={onChange}
    />
  );
}
