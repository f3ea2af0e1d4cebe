import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { convertToFailure, isRejection } from '../../state/api/failure';
import { describeFailure } from '../../state/api/failureMessages';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

export interface ToastContent {
  kind: 'success' | 'error' | 'pending';
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

let activeToast: { content: ToastContent; endTime: number } | undefined;

/** Shows the active toast in the current host for the rest of its time. */
export function renderActiveToast(): void {
  if (activeToast && activeToast.endTime > Date.now()) {
    Toast.show({ props: activeToast.content, visibilityTime: activeToast.endTime - Date.now() });
  }
}

export function presentToast(content: ToastContent): void {
  const isBrief = content.kind !== 'error' && !content.action;
  activeToast = { content, endTime: Date.now() + (isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS) };
  renderActiveToast();
  AccessibilityInfo.announceForAccessibility(`${content.title} ${content.detail ?? ''}`);
}

export function presentSuccess(title: string): void {
  presentToast({ kind: 'success', title });
}

/** Shows why an action failed. Retry is offered unless the server rejected the request. */
export function presentFailure(title: string, error: unknown, onRetry?: () => void): void {
  const failure = convertToFailure(error);
  const action =
    onRetry && !isRejection(failure) ? { label: 'Retry', onPress: onRetry } : undefined;
  presentToast({ kind: 'error', title, detail: describeFailure(failure), action });
}

export function dismissToast(): void {
  activeToast = undefined;
  Toast.hide();
}
