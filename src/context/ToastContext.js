import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import Toast from "../components/ui/Toast";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast ? <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} /> : null}
    </ToastContext>
  );
}

/** Returns `showToast({ message, icon?, action?: { label, onPress } })`, which replaces the current toast. */
export function useToast() {
  return use(ToastContext);
}
