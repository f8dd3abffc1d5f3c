import { useNavigation } from '@react-navigation/native';

export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    // Without the check, a double tap would also close the screen beneath this one.
    if (navigation.isFocused()) navigation.goBack();
  };
}
