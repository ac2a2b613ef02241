import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { Pill } from './Pill';

export interface ChoiceChipsProps<Value> extends FieldProps {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function ChoiceChips<Value>({
  options,
  getLabel,
  value,
  onChange,
  ...fieldProps
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Pill
            key={String(option)}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => option !== value && onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
