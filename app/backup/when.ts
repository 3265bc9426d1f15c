import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "today at 14:05", "yesterday at 09:30", "on 3 March 2026 at 18:00". */
export function when(moment: number): string {
  if (isToday(moment)) return format(moment, "'today at' HH:mm");
  return format(moment, isYesterday(moment) ? "'yesterday at' HH:mm" : "'on' d MMMM yyyy 'at' HH:mm");
}
