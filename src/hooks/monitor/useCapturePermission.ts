import { useSyncExternalStore } from 'react';
import type {
  CapturePermission,
  CapturePermissionStatus,
} from '../../services/media';
import { useServices } from '../../services/Services';

export function useCapturePermission(
  permission: CapturePermission,
): CapturePermissionStatus {
  const { camera } = useServices();
  return useSyncExternalStore(camera.subscribeToPermissions, () =>
    camera.getPermissionStatus(permission),
  );
}
