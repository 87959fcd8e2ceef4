import type { BookingState, ConsultationMode } from '@shared/booking';

import type { IconName } from '@/components/Icon';
import type { Accent } from '@/constants/theme';

export const MODE_ICONS: Record<ConsultationMode, IconName> = {
  chat: 'message-circle',
  video: 'video',
};

export const STATE_APPEARANCES: Record<BookingState, { accent: Accent; icon: IconName }> = {
  requested: { accent: 'warning', icon: 'clock' },
  confirmed: { accent: 'primary', icon: 'check-circle' },
  declined: { accent: 'danger', icon: 'x-circle' },
  cancelled: { accent: 'danger', icon: 'x-circle' },
  done: { accent: 'primary', icon: 'check' },
  no_show: { accent: 'warning', icon: 'user-x' },
};
