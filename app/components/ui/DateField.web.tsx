import { formatDate } from '@ruisetu/domain/text/dates';
import type { CSSProperties, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateFieldProps } from './DateFieldProps';
import { Field, getControlStyle } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

// The input lies invisibly over the text, because a browser formats dates by its own locale.
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
};

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <Row style={getControlStyle(fieldProps)}>
        <Icon name="calendar-outline" />
        <Text>{formatDate(t, value)}</Text>
        <input
          type="date"
          aria-label={fieldProps.label}
          style={INPUT_STYLE}
          value={value}
          min={minDate}
          max={maxDate}
          onClick={(event) => event.currentTarget.showPicker()}
          onChange={(event) => onChange(event.target.value || value)}
        />
      </Row>
    </Field>
  );
}
