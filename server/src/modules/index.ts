import { accountModule } from './account/module.ts';
import { assistantModule } from './assistant/module.ts';
import { authModule } from './auth/module.ts';
import { bookingModule } from './booking/module.ts';
import { cardModule } from './card/module.ts';
import { consultationModule } from './consultation/module.ts';
import { contentModule } from './content/module.ts';
import { healthModule } from './health/module.ts';
import { privacyModule } from './privacy/module.ts';
import { recordsModule } from './records/module.ts';
import type { ServerModule } from './serverModule.ts';

export const SERVER_MODULES: ServerModule[] = [
  recordsModule,
  healthModule,
  authModule,
  accountModule,
  privacyModule,
  bookingModule,
  cardModule,
  consultationModule,
  contentModule,
  assistantModule,
];
