import {
  createContext,
  useContext,
  type Dispatch,
  type SetStateAction,
} from 'react';
import type {Action} from '../Button';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastContent {
  message: string;
  action?: Action;
}

export interface OverlayControls {
  confirm: (question: Question) => Promise<boolean>;
  setToast: Dispatch<SetStateAction<ToastContent | null>>;
  /** Returns the function that removes the host again. */
  addHost: (host: number) => () => void;
}

export interface OverlayState {
  asking: {question: Question; answer: (confirmed: boolean) => void} | null;
  toast: ToastContent | null;
  topHost: number | null;
}

export const OverlayControlsContext = createContext<OverlayControls | null>(
  null,
);

export const OverlayStateContext = createContext<OverlayState>({
  asking: null,
  toast: null,
  topHost: null,
});

export function useOverlayControls(): OverlayControls {
  const controls = useContext(OverlayControlsContext);
  if (!controls) {
    throw new Error('Dialogs and toasts need <Overlays> above them.');
  }
  return controls;
}

/** Asks in a dialog; resolves to whether the person agreed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  return useOverlayControls().confirm;
}

/** Shows a passing message in place of the one before it. */
export function useToast(): (toast: ToastContent) => void {
  return useOverlayControls().setToast;
}
