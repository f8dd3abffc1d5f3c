import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';

import type { RootStackParamList } from '../navigation/types';
import { useRequiredContext } from '../services/useRequiredContext';

type PickHandler = (cardIds: number[]) => void;

const PickHandlerContext = createContext<RefObject<PickHandler | null> | null>(null);

/** Holds the callback of the screen that opened the Picker: route parameters cannot carry one. */
export function CardPickerProvider({ children }: PropsWithChildren): ReactNode {
  const handlerRef = useRef<PickHandler>(null);
  return <PickHandlerContext value={handlerRef}>{children}</PickHandlerContext>;
}

interface CardPicker {
  /** Opens the Picker. `onPick` is not called if the player closes it without choosing. */
  readonly openPicker: (params: RootStackParamList['CardPicker'], onPick: PickHandler) => void;
  /** Closes the Picker and passes `cardIds` to the screen that opened it. */
  readonly submitSelection: PickHandler;
}

export function useCardPicker(): CardPicker {
  const navigation = useNavigation();
  const handlerRef = useRequiredContext(PickHandlerContext, 'PickHandlerContext');
  return {
    openPicker(params, onPick) {
      handlerRef.current = onPick;
      navigation.navigate('CardPicker', params);
    },
    submitSelection(cardIds) {
      if (!navigation.isFocused()) return;
      navigation.goBack();
      handlerRef.current?.(cardIds);
    },
  };
}
