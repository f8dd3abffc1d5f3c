import { z } from 'zod/v3';

export const trainerSetupSchema = z.object({
  prompt: z.enum(['upperVerse', 'torifuda']).default('upperVerse'),
  questionCount: z
    .union([z.literal(10), z.literal(20), z.literal(50), z.literal('all')])
    .default(10),
  order: z.enum(['random', 'canonical']).default('random'),
  inputMethod: z.enum(['keyboard', 'pad']).default('keyboard'),
});

/** The choices that Trainer Setup remembers. */
type TrainerSetup = z.infer<typeof trainerSetupSchema>;

export type TrainerPrompt = TrainerSetup['prompt'];

/** Describes one run. Serialisable, so it can be a route parameter. */
export interface TrainerConfig extends Pick<TrainerSetup, 'prompt' | 'questionCount' | 'order'> {
  readonly cardIds: readonly number[];
  readonly filterDesc: string;
  /** Set if the run tests a lesson. */
  readonly lessonId?: string;
}

export function getQuestionCount({ questionCount, cardIds }: TrainerConfig): number {
  return questionCount === 'all' ? cardIds.length : questionCount;
}
