import Toast from 'react-native-toast-message';

export interface ToastOptions {
  action?: { title: string; onPress: () => void };
  failure?: boolean;
}

export function showToast(text: string, options: ToastOptions = {}): void {
  const visibilityTime = options.action || options.failure ? 7000 : 3000;
  Toast.show({ type: 'note', text1: text, props: options, visibilityTime });
}

export const showUndo = (text: string, undo: () => void): void =>
  showToast(text, { action: { title: 'Undo', onPress: undo } });
