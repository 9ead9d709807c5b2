import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Zero while the keyboard is down. */
export function useKeyboardHeight() {
  return useSyncExternalStore(subscribe, () =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
}
