import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../useSettings';

/** Plays a light tap for each correct answer appended to `answers`, and a buzz for each miss. */
export function useAnswerHaptics(
  answers: readonly { correct: boolean }[],
  wrongSubmitCount = 0,
): void {
  const { haptics } = useServices();
  const isEnabled = useSetting('hapticsEnabled');
  const latestAnswer = answers.at(-1);

  const playFeedback = useEffectEvent((isCorrect: boolean) => {
    if (!isEnabled) return;
    if (isCorrect) haptics.playCorrect();
    else haptics.playMiss();
  });

  useEffect(() => {
    if (latestAnswer) playFeedback(latestAnswer.correct);
  }, [latestAnswer]);

  useEffect(() => {
    if (wrongSubmitCount > 0) playFeedback(false);
  }, [wrongSubmitCount]);
}
