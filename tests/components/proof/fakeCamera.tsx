import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';

/** The state of this stand-in for expo-camera. `props` are those of the mounted CameraView. */
export const camera = { isGranted: true, props: null, takePictureAsync: jest.fn() };

async function getPermission() {
  return { granted: camera.isGranted, canAskAgain: false };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    camera.props = props;
  });
  return null;
}
