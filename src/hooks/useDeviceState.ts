import { useStore } from 'zustand';

import { useRuntime } from '@/providers/RuntimeProvider';
import type { DeviceState } from '@/stores/deviceStore';

export function useDeviceState(): DeviceState {
  return useStore(useRuntime().device);
}
