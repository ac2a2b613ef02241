import type { CalendarDate } from '@ruisetu/domain/time';

import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
}
