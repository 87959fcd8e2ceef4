import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { EmailSender } from './delivery/emailSender.ts';
import type { SmsSender } from './delivery/smsSender.ts';
import type { Logger } from './logger.ts';
import type { Metrics } from './metrics.ts';
import type { ChatModel } from './modules/assistant/chatModel.ts';
import type { Clock } from './shared/time.ts';

export interface Dependencies {
  config: Config;
  db: Database;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  emailSender: EmailSender;
  /** Null when no SMS gateway is configured. */
  smsSender: SmsSender | null;
  /** Null when no model endpoint is configured. */
  chatModel: ChatModel | null;
}
