import { type ErrorValues, isErrorCode } from '@ruisetu/domain/errors';
import type { ReactElement } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CataloguePicker,
  type CataloguePickerProps,
  Checkbox,
  type CheckboxProps,
  ChoiceChips,
  type ChoiceChipsProps,
  DateField,
  type DateFieldProps,
  Text,
  TextField,
  type TextFieldProps,
} from './ui';

// The UI kit's controls, bound to react-hook-form.

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Fills the placeholders of the field's error messages. */
  errorValues?: ErrorValues;
}

type BoundProps<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> &
  Binding<Values, Output>;

function useField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
}: Binding<Values, Output>): ControllerRenderProps<Values> & { error?: string } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const code = isErrorCode(message) ? message : 'invalidInput';
  return { ...field, error: fieldState.error && t(`errors.${code}`, { replace: errorValues }) };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const { value, onChange, onBlur, ref, error } = useField({ control, name, errorValues });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function FormNumber<Values extends FieldValues, Output>(
  props: BoundProps<TextFieldProps, Values, Output>,
): ReactElement {
  return <FormText inputMode="decimal" autoComplete="off" {...props} />;
}

export function FormChoice<Value, Values extends FieldValues, Output>(
  props: BoundProps<ChoiceChipsProps<Value>, Values, Output> & {
    onChanged?: (value: Value) => void;
  },
): ReactElement {
  const { value, onChange, error } = useField(props);

  function selectOption(option: Value): void {
    onChange(option);
    props.onChanged?.(option);
  }

  return <ChoiceChips<Value> {...props} value={value} onChange={selectOption} error={error} />;
}

export function FormPicker<Values extends FieldValues, Output>(
  props: BoundProps<CataloguePickerProps, Values, Output>,
): ReactElement {
  const { value, onChange, error } = useField(props);
  return <CataloguePicker {...props} value={value || null} onChange={onChange} error={error} />;
}

export function FormDate<Values extends FieldValues, Output>(
  props: BoundProps<DateFieldProps, Values, Output>,
): ReactElement {
  const { value, onChange, error } = useField(props);
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}

export function FormCheckbox<Values extends FieldValues, Output>(
  props: BoundProps<CheckboxProps, Values, Output>,
): ReactElement {
  const { value, onChange } = useField(props);
  return <Checkbox {...props} value={value} onChange={onChange} />;
}

/** Stands beside a submit button, because the field with the error may be scrolled out of view. */
export function FormErrorHint<Values extends FieldValues, Output>({
  control,
}: Pick<Binding<Values, Output>, 'control'>): ReactElement | null {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control });
  if (!isSubmitted || Object.keys(errors).length === 0) return null;
  return (
    <Text variant="caption" color="danger" align="center">
      {t('common.checkFields')}
    </Text>
  );
}
