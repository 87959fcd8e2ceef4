import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconCircle, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Accent } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import type { Reminder, ReminderKind } from '@/lib/reminders/reminder';

const ICONS_BY_KIND: Record<ReminderKind, { name: IconName; accent: Accent }> = {
  period: { name: 'droplet', accent: 'period' },
  fertile: { name: 'sun', accent: 'fertile' },
  visit: { name: 'calendar', accent: 'pregnancy' },
  booking: { name: 'message-circle', accent: 'primary' },
  daily: { name: 'repeat', accent: 'assistant' },
  renewal: { name: 'refresh-cw', accent: 'assistant' },
};

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const { formatRelativeDay, formatRelativeDateTime, formatTime } = useDateFormatter();
  const { kind, titleKey, eventAt, fireAt, href, repeatsDaily } = reminder;
  const eventText =
    typeof eventAt === 'string'
      ? formatRelativeDay(eventAt, now)
      : formatRelativeDateTime(eventAt, now);

  return (
    <ListRow
      leading={<IconCircle {...ICONS_BY_KIND[kind]} />}
      title={t(titleKey)}
      subtitle={
        repeatsDaily
          ? t('reminders.everyDay', { time: formatTime(fireAt) })
          : capitalizeFirstLetter(eventText)
      }
      onPress={() => router.navigate(href)}
    >
      {fireAt > now && !repeatsDaily && (
        <AppText variant="secondary">
          {t('reminders.firesAt', { time: formatRelativeDateTime(fireAt, now) })}
        </AppText>
      )}
      {kind === 'fertile' && <AppText variant="secondary">{t('cycle.notContraception')}</AppText>}
    </ListRow>
  );
}
