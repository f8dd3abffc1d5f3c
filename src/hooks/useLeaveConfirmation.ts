import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

export interface LeaveConfirmation {
  readonly isRequested: boolean;
  readonly confirm: () => void;
  readonly cancel: () => void;
}

/** While `isRequired`, holds back the close button, the back button and the back swipe. */
export function useLeaveConfirmation(
  isRequired: boolean,
  onRequest?: () => void,
): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRequired, ({ data }) => {
    Keyboard.dismiss();
    onRequest?.();
    setPendingAction(data.action);
  });

  return {
    isRequested: pendingAction !== null,
    confirm() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancel: () => setPendingAction(null),
  };
}
