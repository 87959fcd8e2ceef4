import type { Runtime } from '../runtime';

export function registerBackgroundRefresh(_runtime: Runtime): void {}
