import { z } from 'zod/v3';

import { blindSetupSchema, simulatorSetupSchema } from '../board/boardSetup';
import { serializeCardFilter, serializedCardFilterSchema } from '../cards/cardFilter';
import { flowSetupSchema } from '../flow/flowSetup';
import { kimarijiChangeSetupSchema } from '../kimarijiChange/kimarijiChangeSetup';
import { practiceMatchSetupSchema } from '../practiceMatch/practiceMatchSetup';
import { trainerSetupSchema } from '../trainer/trainerSetup';

export const MIN_MEMORISE_SEC = 5;
export const MAX_MEMORISE_SEC = 120;

/** Every field has a default, so settings stored before a field was added still parse. */
export const settingsSchema = z.object({
  showNumber: z.boolean().default(false),
  memoriseSec: z.number().int().min(MIN_MEMORISE_SEC).max(MAX_MEMORISE_SEC).default(15),
  /** The card filter of the latest Trainer set-up. */
  lastFilter: serializedCardFilterSchema.default(serializeCardFilter({})),
  language: z.enum(['system', 'en', 'ja']).default('system'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  hapticsEnabled: z.boolean().default(true),
  trainerSetup: trainerSetupSchema.default({}),
  flowSetup: flowSetupSchema.default({}),
  simulatorSetup: simulatorSetupSchema.default({}),
  blindSetup: blindSetupSchema.default({}),
  kimarijiChangeSetup: kimarijiChangeSetupSchema.default({}),
  practiceMatchSetup: practiceMatchSetupSchema.default({}),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
