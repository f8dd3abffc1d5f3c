import type { ViewProps } from 'react-native';

export interface CustomAction {
  readonly label: string;
  readonly perform: () => void;
}

/** Returns the props that offer a view's default action and `customActions` to screen readers. */
export function getActionProps(
  onActivate: () => void,
  customActions: readonly CustomAction[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: [
      { name: 'activate' },
      ...customActions.map(({ label }) => ({ name: label, label })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'activate') onActivate();
      else customActions.find(action => action.label === actionName)?.perform();
    },
  };
}
