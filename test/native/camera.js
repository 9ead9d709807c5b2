import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';

/** The phone's camera: its permission, what the user answers when asked, and any QR code in view. */
export const camera = { status: 'undetermined', answer: 'granted', inView: null };

const permission = async () => ({ status: camera.status, granted: camera.status === 'granted' });

function ask() {
  if (camera.status === 'undetermined') camera.status = camera.answer;
  return permission();
}

function CameraView({ ref, onCameraReady, onBarcodeScanned }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }) }));
  useEffect(() => {
    onCameraReady?.();
    if (camera.inView) onBarcodeScanned?.({ data: camera.inView });
  });
  return null;
}

export const expoCamera = {
  CameraView,
  useCameraPermissions: createPermissionHook({ getMethod: permission, requestMethod: ask }),
};
