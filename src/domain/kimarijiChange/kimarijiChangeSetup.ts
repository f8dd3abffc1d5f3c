import { z } from 'zod/v3';

import { SOUND_GROUPS } from '../cards/Card';

/** A one-syllable kimariji cannot change. */
export const CHANGING_SOUND_GROUPS = SOUND_GROUPS.filter(
  soundGroup => soundGroup !== 'musumefusahose',
);

export const kimarijiChangeSetupSchema = z.object({
  soundGroups: z.array(z.enum(SOUND_GROUPS)).default(['na']),
  showsReadPoems: z.boolean().default(true),
});

export type KimarijiChangeSetup = z.infer<typeof kimarijiChangeSetupSchema>;
