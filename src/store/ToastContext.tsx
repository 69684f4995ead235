import {
  createContext,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

const SHORT_DURATION_MS = 2500;
const DETAILED_DURATION_MS = 4000;
const ERROR_DURATION_MS = 7000;

export type Toast = {
  message: string;
  /** Second line, such as the cause of an error. */
  detail?: string;
  isError?: boolean;
};

const getDurationMs = ({ detail, isError }: Toast): number => {
  if (isError) {
    return ERROR_DURATION_MS;
  }
  return detail ? DETAILED_DURATION_MS : SHORT_DURATION_MS;
};

type ToastHostState = {
  toast: Toast | null;
  topHostId: string | undefined;
  registerHost: (hostId: string) => () => void;
};

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
const ToastHostContext = createContext<ToastHostState | null>(null);

export const ToastProvider = ({ children }: PropsWithChildren): ReactNode => {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.message, toast.detail].filter(Boolean).join('. '),
    );
    // The timer can fire after a newer toast is set and before this effect is cleaned up.
    const timer = setTimeout(
      () => setToast(current => (current === toast ? null : current)),
      getDurationMs(toast),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  const hostState = useMemo(
    () => ({ toast, topHostId: hostIds.at(-1), registerHost }),
    [toast, hostIds, registerHost],
  );

  return (
    <ShowToastContext value={setToast}>
      <ToastHostContext value={hostState}>{children}</ToastHostContext>
    </ShowToastContext>
  );
};

/** Returns a function that shows and announces a toast, replacing the current one. */
export const useShowToast = (): ((toast: Toast) => void) =>
  useRequiredContext(ShowToastContext, 'ToastProvider');

/**
 * A native modal covers the root view, so each open sheet hosts toasts too.
 * `isTopHost` is true for the most recently mounted host only.
 */
export const useToastHost = (): { toast: Toast | null; isTopHost: boolean } => {
  const { toast, topHostId, registerHost } = useRequiredContext(
    ToastHostContext,
    'ToastProvider',
  );
  const hostId = useId();
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  return { toast, isTopHost: topHostId === hostId };
};
