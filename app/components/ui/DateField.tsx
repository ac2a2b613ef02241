import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@ruisetu/domain/text/dates';
import { type CalendarDate, splitDate } from '@ruisetu/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { colors } from '../../theme';
import type { DateFieldProps } from './DateFieldProps';
import { Dialog } from './Dialog';
import { Field, getControlStyle } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The system picker works in the device's time zone, so dates cross it as local noon.
function convertToLocalDate(date: CalendarDate): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

function convertToCalendarDate(date: Date): CalendarDate {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const valueText = formatDate(t, value);

  const pickerProps = {
    value: convertToLocalDate(value),
    minimumDate: minDate === undefined ? undefined : convertToLocalDate(minDate),
    maximumDate: maxDate === undefined ? undefined : convertToLocalDate(maxDate),
    onValueChange: (_event: unknown, date: Date): void => {
      setIsDialogOpen(false);
      onChange(convertToCalendarDate(date));
    },
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' });
    else setIsDialogOpen(true);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={openPicker}
        style={getControlStyle(fieldProps)}
      >
        <Icon name="calendar-outline" />
        <Text>{valueText}</Text>
      </Touchable>
      {isDialogOpen && (
        <Dialog title={fieldProps.label} onClose={() => setIsDialogOpen(false)}>
          <DateTimePicker
            {...pickerProps}
            mode="date"
            display="inline"
            accentColor={colors.primary}
          />
        </Dialog>
      )}
    </Field>
  );
}
