import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BlindSetupScreen } from '../screens/board/BlindSetupScreen';
import { BoardResultScreen } from '../screens/board/BoardResultScreen';
import { BoardRunScreen } from '../screens/board/BoardRunScreen';
import { SimulatorSetupScreen } from '../screens/board/SimulatorSetupScreen';
import { CardDetailScreen } from '../screens/cardDetail/CardDetailScreen';
import { FlowResultScreen } from '../screens/flow/FlowResultScreen';
import { FlowRunScreen } from '../screens/flow/FlowRunScreen';
import { FlowSetupScreen } from '../screens/flow/FlowSetupScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ChangeResultScreen } from '../screens/kimarijiChange/ChangeResultScreen';
import { ChangeRunScreen } from '../screens/kimarijiChange/ChangeRunScreen';
import { ChangeSetupScreen } from '../screens/kimarijiChange/ChangeSetupScreen';
import { LayoutEditorScreen } from '../screens/layouts/LayoutEditorScreen';
import { LayoutListScreen } from '../screens/layouts/LayoutListScreen';
import { MatchEditorScreen } from '../screens/matches/MatchEditorScreen';
import { MatchListScreen } from '../screens/matches/MatchListScreen';
import { CardPickerScreen } from '../screens/picker/CardPickerScreen';
import { PracticeMatchReviewScreen } from '../screens/practiceMatch/PracticeMatchReviewScreen';
import { PracticeMatchScreen } from '../screens/practiceMatch/PracticeMatchScreen';
import { PracticeMatchSetupScreen } from '../screens/practiceMatch/PracticeMatchSetupScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { DailyReviewScreen } from '../screens/study/DailyReviewScreen';
import { LessonListScreen } from '../screens/study/LessonListScreen';
import { LessonScreen } from '../screens/study/LessonScreen';
import { TrainerResultScreen } from '../screens/trainer/TrainerResultScreen';
import { TrainerRunScreen } from '../screens/trainer/TrainerRunScreen';
import { TrainerSetupScreen } from '../screens/trainer/TrainerSetupScreen';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const DEFAULT_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
  // From iOS 26 a swipe anywhere goes back, which would capture flicks and touches on the chart.
  fullScreenGestureEnabled: false,
};

/** Short enough to end before any mode shows its first prompt. */
const RUN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: 200,
};

/** The back swipe would compete with cards at the left edge. */
const BOARD_OPTIONS: NativeStackNavigationOptions = {
  ...RUN_OPTIONS,
  orientation: 'landscape',
  gestureEnabled: false,
};

export function AppNavigator(): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={DEFAULT_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="CardPicker"
          component={CardPickerScreen}
          options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="CardDetail" component={CardDetailScreen} />
        <Stack.Screen name="TrainerSetup" component={TrainerSetupScreen} />
        <Stack.Screen name="TrainerResult" component={TrainerResultScreen} />
        <Stack.Screen name="FlowSetup" component={FlowSetupScreen} />
        <Stack.Screen name="FlowResult" component={FlowResultScreen} />
        <Stack.Screen name="Stats" component={StatsScreen} />
        <Stack.Screen name="LayoutList" component={LayoutListScreen} />
        <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} />
        <Stack.Screen name="SimulatorSetup" component={SimulatorSetupScreen} />
        <Stack.Screen name="BlindSetup" component={BlindSetupScreen} />
        <Stack.Screen name="BoardResult" component={BoardResultScreen} />
        <Stack.Screen name="MatchList" component={MatchListScreen} />
        <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="LessonList" component={LessonListScreen} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="DailyReview" component={DailyReviewScreen} />
        <Stack.Screen name="ChangeSetup" component={ChangeSetupScreen} />
        <Stack.Screen name="ChangeResult" component={ChangeResultScreen} />
        <Stack.Screen name="PracticeMatchSetup" component={PracticeMatchSetupScreen} />
        <Stack.Screen name="PracticeMatchReview" component={PracticeMatchReviewScreen} />
        <Stack.Group screenOptions={RUN_OPTIONS}>
          <Stack.Screen name="TrainerRun" component={TrainerRunScreen} />
          <Stack.Screen name="FlowRun" component={FlowRunScreen} />
          <Stack.Screen name="ChangeRun" component={ChangeRunScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={BOARD_OPTIONS}>
          <Stack.Screen name="BoardRun" component={BoardRunScreen} />
          <Stack.Screen name="PracticeMatch" component={PracticeMatchScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
