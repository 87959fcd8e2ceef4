import { systemClock } from '@shared/time';

import type { Services } from '../Services';
import { createCardServices } from './card';
import { createConsultationServices } from './consultation';
import { createLearnServices } from './learn';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createPrivacyServices } from './privacy';
import { createPushService } from './push';
import { speechService } from './speech';
import { storageServices } from './storage';
import { createNetworkService, createSystemService, lifecycleService } from './system';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    clock: systemClock,
    network: createNetworkService(),
    lifecycle: lifecycleService,
    push: createPushService(),
    speech: speechService,
    system: createSystemService(),
    DateTimePicker: NativeDateTimePicker,
    ...storageServices,
    ...createCardServices(),
    ...createConsultationServices(),
    ...createLearnServices(),
    ...createPrivacyServices(),
  };
}
