import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Only `ask` prompts. The permission is read again when the user returns from system settings. */
export function useCameraAccess() {
  const [permission, ask, readAgain] = useCameraPermissions();

  useEffect(() => {
    const listener = AppState.addEventListener(
      'change',
      (next) => next === 'active' && readAgain(),
    );
    return () => listener.remove();
  }, [readAgain]);

  return {
    isGranted: permission?.status === 'granted',
    isDenied: permission?.status === 'denied',
    ask,
  };
}
