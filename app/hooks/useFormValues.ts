import { type Control, type FieldValues, useWatch } from 'react-hook-form';

/** Watches a whole form. `useWatch` types the result as partial, but every field has a default. */
export function useFormValues<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): Values {
  return useWatch({ control }) as Values;
}
