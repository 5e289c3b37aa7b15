import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';
import { describeError } from '../utils/describeError';

const DURATION_MS = 4000;
const DURATION_WITH_ACTIONS_MS = 8000;
const MAX_VISIBLE_TOASTS = 2;

interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  id: string;
  message: string;
  /** A sentence below the message. */
  detail?: string;
  kind: 'success' | 'error' | 'tokens';
  actions: ToastAction[];
}

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(id: string): void {
  useToastStore.setState(state => ({ toasts: state.toasts.filter(toast => toast.id !== id) }));
}

export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}

export function showToast(
  message: string,
  {
    kind = 'success',
    detail,
    actions = [],
  }: Partial<Pick<Toast, 'kind' | 'detail' | 'actions'>> = {},
): void {
  const toast = { id: uniqueId(), message, detail, kind, actions };
  useToastStore.setState(state => ({
    toasts: [...state.toasts, toast].slice(-MAX_VISIBLE_TOASTS),
  }));
  setTimeout(
    () => dismissToast(toast.id),
    actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS,
  );
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { kind: 'error' });
}

/** Returns an error handler whose toast has `message`, which says what failed, above the cause. */
export function createErrorToastHandler(message: string): (error: unknown) => void {
  return error => showToast(message, { kind: 'error', detail: describeError(error) });
}
