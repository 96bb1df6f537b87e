import type { ApiClient } from '@/api/client';
import type { Device } from '@/device/device';
import type { DriverStore } from '@/store/driverStore';

export interface SyncContext {
  api: ApiClient;
  device: Device;
  driverId: string;
  store: DriverStore;
}
