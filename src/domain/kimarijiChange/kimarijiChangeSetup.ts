import { z } from 'zod/v3';

export const kimarijiChangeSetupSchema = z.object({ showReadPoems: z.boolean().default(true) });
