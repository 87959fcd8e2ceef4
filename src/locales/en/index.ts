import { assistant } from './assistant';
import { baby } from './baby';
import { booking, bookingErrors } from './booking';
import { card } from './card';
import { cardLookup, cardLookupErrors } from './cardLookup';
import { chat } from './chat';
import { common, commonErrors } from './common';
import { consultation } from './consultation';
import { contraception } from './contraception';
import { cycle } from './cycle';
import { home } from './home';
import { learn } from './learn';
import { onboarding, onboardingErrors } from './onboarding';
import { pregnancy } from './pregnancy';
import { privacy, privacyErrors } from './privacy';
import { pro, proErrors } from './pro';
import { reminders } from './reminders';
import { settings } from './settings';
import { sync } from './sync';
import { unprotectedSex } from './unprotectedSex';
import { urgentHelp } from './urgentHelp';
import { visits } from './visits';

export const en = {
  assistant,
  baby,
  booking,
  card,
  cardLookup,
  chat,
  common,
  consultation,
  contraception,
  cycle,
  home,
  learn,
  onboarding,
  pregnancy,
  privacy,
  pro,
  reminders,
  settings,
  sync,
  unprotectedSex,
  urgentHelp,
  visits,
  errors: {
    ...bookingErrors,
    ...cardLookupErrors,
    ...commonErrors,
    ...onboardingErrors,
    ...privacyErrors,
    ...proErrors,
  },
};
