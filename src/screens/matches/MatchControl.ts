import type { Control } from 'react-hook-form';

import type { MatchContent } from '../../domain/matches/Match';
import type { MatchFormValues } from '../../domain/matches/matchForm';

export type MatchControl = Control<MatchFormValues, unknown, MatchContent>;
