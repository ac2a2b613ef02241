import { z } from 'zod';

/** Builds a schema for a form's values that converts them and then applies the contract's schema. */
export function createFormSchema<Values, Output>(
  convertValues: (values: Values) => unknown,
  schema: z.ZodType<Output>,
): z.ZodType<Output, Values> {
  return z.transform<Values, unknown>(convertValues).pipe(schema);
}
