import { clsx } from 'clsx';
import type { ReactNode } from 'react';

/** The props of both input methods. Each `timestamp` is that of the input event. */
export interface AnswerInputProps {
  /** The input empties itself whenever this changes. */
  resetCount: number;
  isCorrect: boolean;
  isPaused: boolean;
  onChangeText: (text: string, timestamp?: number) => void;
  onSubmitText: (text: string, timestamp?: number) => void;
  /** The button beside the field. */
  children: ReactNode;
}

export function getAnswerFieldClass(isCorrect: boolean): string {
  return clsx(
    'flex-1 rounded-input border-[1.5px] px-3',
    isCorrect ? 'border-primary-muted bg-primary-muted' : 'border-primary bg-background',
  );
}
