import { createTextSchema } from '../text/playerText';

export const MAX_LAYOUT_NAME_LENGTH = 30;

export const layoutNameSchema = createTextSchema(MAX_LAYOUT_NAME_LENGTH, 1);

/** Appends `suffix`, shortening `name` if the result would be too long. */
export function createCopyName(name: string, suffix: string): string {
  return (
    Array.from(name)
      .slice(0, MAX_LAYOUT_NAME_LENGTH - suffix.length)
      .join('') + suffix
  );
}
