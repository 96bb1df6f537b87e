import { createContext } from 'react';

import type { IconName } from '@/components/core/Icon';
import type { Tone } from '@/constants/theme';

export interface ToastContent {
  title: string;
  body?: string;
  tone: Tone;
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (content: ToastContent) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

/** Separate from ShowToastContext, so that a toast does not re-render every `useAction` caller. */
export const ToastVisibilityContext = createContext(false);
