import { CONTENT_TOPICS } from '@shared/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MultipleChoiceGroup } from '@/components/Chip';
import { useAudience } from '@/hooks/learn/useAudience';
import { useAction } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSettings, useSettingsUpdate } from '@/hooks/useRecords';
import { listSuppressedTopics } from '@/lib/learn/audience';

import { TopicIllustration } from './TopicIllustration';

export function NotificationTopicsCard(): ReactElement {
  const { t } = useTranslation();
  const { notificationTopics } = useSettings('preferences');
  const updatePreferences = useSettingsUpdate('preferences');
  const { permission, requestPermission } = useNotificationPermission();
  const permissionRequest = useAction(requestPermission);
  const suppressedTopics = listSuppressedTopics(useAudience());
  const choices = CONTENT_TOPICS.filter((topic) => !suppressedTopics.includes(topic)).map(
    (topic) => ({
      value: topic,
      label: t(`learn.topics.${topic}`),
      leading: <TopicIllustration topic={topic} size={28} />,
    }),
  );

  function saveTopics(topics: string[]): void {
    updatePreferences({ notificationTopics: topics });
    if (notificationTopics.length === 0 && permission === 'undetermined') {
      permissionRequest.run();
    }
  }

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('learn.announcements.topicsTitle')}
      </AppText>
      <AppText variant="secondary">{t('learn.announcements.topicsHint')}</AppText>
      <MultipleChoiceGroup choices={choices} values={notificationTopics} onChange={saveTopics} />
    </Card>
  );
}
