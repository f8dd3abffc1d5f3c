import type { Attempt } from '../src/domain/sessions/Attempt';
import type { Repository } from '../src/store/Repository';
import { buildAttempt, buildSessionUpdate } from './builders';

/** Stores one finished session with an attempt for each of `attemptOverrides`. */
export function saveAttempts(repository: Repository, attemptOverrides: Partial<Attempt>[]) {
  return repository.saveSessionUpdates([
    buildSessionUpdate({ newAttempts: attemptOverrides.map(buildAttempt) }),
  ]);
}
