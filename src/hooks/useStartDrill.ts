import { useNavigation } from '@react-navigation/native';

import { createRepeatedDrillConfig } from '../domain/trainer/drillConfig';

/** Returns a function that opens a Trainer run on the torifuda of `cardIds`. */
export function useStartDrill(): (cardIds: readonly number[]) => void {
  const navigation = useNavigation();
  return cardIds => navigation.navigate('TrainerRun', createRepeatedDrillConfig(cardIds));
}
