import { Platform, type ViewProps } from 'react-native';

/** iOS uses `onAccessibilityTap`, and would list "activate" as an untranslated custom action. */
const DEFAULT_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

export interface CustomAction {
  readonly label: string;
  readonly perform: () => void;
}

/** Returns the props that offer a view's default action and `customActions` to screen readers. */
export function getActionProps(
  onActivate: () => void,
  customActions: readonly CustomAction[],
): ViewProps {
  return {
    onAccessibilityTap: onActivate,
    accessibilityActions: [
      ...DEFAULT_ACTIONS,
      ...customActions.map(({ label }) => ({ name: label, label })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'activate') onActivate();
      else customActions.find(action => action.label === actionName)?.perform();
    },
  };
}
