import { type ReactNode, useReducer } from 'react';
import { View } from 'react-native';

import { CardFace } from '../../components/cards/CardFace';
import { CardFrame } from '../../components/cards/CardFrame';
import { CardStage } from '../../components/cards/CardStage';
import { SessionLayout } from '../../components/session/SessionLayout';
import { getItemAt } from '../../domain/collections/getItemAt';
import { createChangeRun, reduceChangeRun } from '../../domain/kimarijiChange/changeRun';
import { getChangePlan, getChangeProgress } from '../../domain/kimarijiChange/changeSession';
import { createChangeQuestions } from '../../domain/kimarijiChange/createChangeQuestions';
import { useAnswerHaptics } from '../../hooks/session/useAnswerHaptics';
import { usePromptShown } from '../../hooks/session/usePromptShown';
import { useSession } from '../../hooks/session/useSession';
import { useSessionTimeout } from '../../hooks/session/useSessionTimeout';
import { useRandom } from '../../hooks/useRandom';
import type { ScreenProps } from '../../navigation/types';
import { ConflictExplanation } from './components/ConflictExplanation';
import { KanaChoices } from './components/KanaChoices';
import { ReadPoems } from './components/ReadPoems';

export function ChangeRunScreen({ navigation, route }: ScreenProps<'ChangeRun'>): ReactNode {
  const setup = route.params;
  const random = useRandom();
  const [run, dispatch] = useReducer(reduceChangeRun, null, () =>
    createChangeRun(createChangeQuestions(setup.soundGroups, random)),
  );
  const { phase, questions, questionIndex, answers } = run;
  const question = getItemAt(questions, questionIndex);
  const answer = answers[questionIndex];

  const session = useSession({
    plan: getChangePlan(run),
    progress: getChangeProgress(run),
    onFinish: () => navigation.replace('ChangeResult', { setup, answers }),
  });
  useSessionTimeout(session, run.advanceAtMs, atMs => dispatch({ type: 'advanced', atMs }));
  usePromptShown(session, phase === 'asking' ? questionIndex : null, atMs =>
    dispatch({ type: 'promptShown', atMs }),
  );
  useAnswerHaptics(answers);

  return (
    <SessionLayout session={session} questionIndex={questionIndex} questionCount={questions.length}>
      <ReadPoems
        latestCard={question.readCard}
        earlierCards={
          setup.showsReadPoems
            ? questions.slice(0, questionIndex).map(({ readCard }) => readCard)
            : null
        }
      />
      {answer?.correct === false ? (
        <ConflictExplanation
          question={question}
          onNext={() => dispatch({ type: 'advanced', atMs: session.getElapsedMs() })}
        />
      ) : (
        <>
          <View className="flex-1 px-20 py-4">
            <CardStage
              renderCard={width =>
                phase === 'starting' ? (
                  <CardFrame width={width} />
                ) : (
                  <CardFace card={question.card} face="torifuda" width={width} />
                )
              }
            />
          </View>
          <View className="min-h-[120px] justify-end px-gutter pb-3">
            {phase !== 'starting' && (
              <KanaChoices
                question={question}
                isAnswered={answer !== undefined}
                onChoose={(kimariji, timestamp) =>
                  dispatch({ type: 'answered', kimariji, atMs: session.getElapsedMs(timestamp) })
                }
              />
            )}
          </View>
        </>
      )}
    </SessionLayout>
  );
}
