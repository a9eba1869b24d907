import type { MonitorApi } from '../../api/monitorApi';
import type { Clock } from '../../services/device';
import type { FileSystem } from '../../services/files';
import type { CameraController } from '../../services/media';
import type { AccountStore } from '../../store/accountStore';

export interface DeviceContext {
  store: AccountStore;
  api: MonitorApi;
  camera: CameraController;
  clock: Clock;
  fileSystem: FileSystem;
}
