import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BoardAnswer } from '../domain/board/boardRun';
import type { BoardConfig } from '../domain/board/boardSetup';
import type { HomeSlots } from '../domain/board/dealBoard';
import type { FlowAnswer } from '../domain/flow/flowRun';
import type { FlowConfig } from '../domain/flow/flowSetup';
import type { KimarijiChangeSetup } from '../domain/kimarijiChange/kimarijiChangeSetup';
import type { LayoutContent } from '../domain/layouts/Layout';
import type { Match } from '../domain/matches/Match';
import type { MatchReview } from '../domain/practiceMatch/createMatchReview';
import type { PracticeMatchSetup } from '../domain/practiceMatch/practiceMatchSetup';
import type { Answer } from '../domain/sessions/Attempt';
import type { BestComparison } from '../domain/sessions/PersonalBest';
import type { TrainerConfig } from '../domain/trainer/trainerSetup';

/** Every parameter is serialisable. */
export type RootStackParamList = {
  Home: undefined;
  /** `availableIds` limits the cards on offer. */
  CardPicker: { selectedIds: readonly number[]; availableIds?: number[] };
  CardDetail: { cardId: number };
  TrainerSetup: undefined;
  TrainerRun: TrainerConfig;
  TrainerResult: {
    config: TrainerConfig;
    answers: readonly Answer[];
    totalMs: number;
    bestComparison: BestComparison;
  };
  FlowSetup: undefined;
  FlowRun: FlowConfig;
  FlowResult: {
    config: FlowConfig;
    answers: readonly FlowAnswer[];
    bestComparison: BestComparison;
  };
  Stats: undefined;
  LayoutList: undefined;
  LayoutEditor: { layout: LayoutContent; isNew: boolean };
  SimulatorSetup: undefined;
  BlindSetup: undefined;
  BoardRun: { config: BoardConfig; homeSlots: HomeSlots };
  BoardResult: { config: BoardConfig; homeSlots: HomeSlots; answers: readonly BoardAnswer[] };
  MatchList: undefined;
  MatchEditor: { match?: Match };
  Settings: undefined;
  About: undefined;
  LessonList: undefined;
  Lesson: { lessonNumber: number };
  DailyReview: undefined;
  ChangeSetup: undefined;
  ChangeRun: KimarijiChangeSetup;
  ChangeResult: { setup: KimarijiChangeSetup; answers: readonly Answer[] };
  PracticeMatchSetup: undefined;
  PracticeMatch: { setup: PracticeMatchSetup; homeSlots: HomeSlots };
  PracticeMatchReview: { setup: PracticeMatchSetup; homeSlots: HomeSlots; review: MatchReview };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Gives useNavigation() its route types.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
