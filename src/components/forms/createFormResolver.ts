import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/** Not @hookform/resolvers, with which Metro bundles a second copy of react-hook-form. */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Values>,
): Resolver<Values, unknown, Output> {
  return values => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errorEntries = result.error.issues.map(({ path, code }) => [path[0], { type: code }]);
    return { values: {}, errors: Object.fromEntries(errorEntries) as FieldErrors<Values> };
  };
}
