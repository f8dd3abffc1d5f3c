import { StackActions, useNavigation } from '@react-navigation/native';

export function useOpenCardDetail(): (cardId: number) => void {
  const navigation = useNavigation();
  return cardId => {
    // Pushes, so that one card opens on top of another. The check keeps a double tap to one push.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('CardDetail', { cardId }));
  };
}
