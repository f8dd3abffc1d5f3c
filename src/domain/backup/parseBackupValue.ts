import type { z } from 'zod/v3';

import { UNKNOWN_CARD_MESSAGE } from '../cards/deck';
import { getItemAt } from '../collections/getItemAt';
import { InvalidBackupError } from './InvalidBackupError';

/** Parses the value found at `path` in a backup file, or throws `InvalidBackupError`. */
export function parseBackupValue<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  value: unknown,
  path: readonly (string | number)[],
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issue = getItemAt(result.error.issues, 0);
  const problem = issue.message === UNKNOWN_CARD_MESSAGE ? 'unknownCard' : 'invalidRecord';
  throw new InvalidBackupError(problem, [...path, ...issue.path].join('.'));
}
