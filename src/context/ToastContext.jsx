import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/Toast';

const BASE_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 45;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      BASE_DURATION_MS + READING_MS_PER_CHARACTER * toast.message.length;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Returns `showToast({ message, tone })`. */
export function useToast() {
  return useContext(ToastContext);
}
