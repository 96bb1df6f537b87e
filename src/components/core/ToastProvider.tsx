import uniqueId from 'lodash/uniqueId';
import { useCallback, useState, type PropsWithChildren } from 'react';

import {
  ShowToastContext,
  ToastVisibilityContext,
  type ShowToast,
  type ToastContent,
} from '@/context/ToastContext';

import { Toast } from './Toast';

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<{ id: string; content: ToastContent } | null>(null);
  const showToast = useCallback<ShowToast>((content) => setToast({ id: uniqueId(), content }), []);

  return (
    <ShowToastContext value={showToast}>
      <ToastVisibilityContext value={toast !== null}>{children}</ToastVisibilityContext>
      {toast && <Toast key={toast.id} {...toast.content} onHide={() => setToast(null)} />}
    </ShowToastContext>
  );
}
