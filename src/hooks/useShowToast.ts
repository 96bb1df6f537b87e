import { use } from 'react';

import { ShowToastContext, type ShowToast } from '@/context/ToastContext';

/** Returns a stable function that shows a toast in place of the current one. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
