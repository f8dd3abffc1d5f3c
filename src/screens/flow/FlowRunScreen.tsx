import { type ReactNode, useDeferredValue, useMemo, useReducer } from 'react';

import { createFlowRun, reduceFlowRun } from '../../domain/flow/flowRun';
import { useRandom } from '../../hooks/useRandom';
import type { ScreenProps } from '../../navigation/types';
import { CardIndexContext } from './components/CardLayers';
import { FlowSession } from './components/FlowSession';

/** A tap renders only `CardLayers`, through the context. The rest of the screen is deferred. */
export function FlowRunScreen({ navigation, route }: ScreenProps<'FlowRun'>): ReactNode {
  const random = useRandom();
  const [run, dispatch] = useReducer(reduceFlowRun, null, () =>
    createFlowRun(route.params, random),
  );
  const deferredRun = useDeferredValue(run);
  // Memoised here, because useEffectEvent does not update inside memo() in React 19.2.
  const content = useMemo(
    () => (
      <FlowSession navigation={navigation} route={route} run={deferredRun} dispatch={dispatch} />
    ),
    [navigation, route, deferredRun],
  );

  return <CardIndexContext value={run.cardIndex}>{content}</CardIndexContext>;
}
