import { CONTENT_TOPICS, type ContentTopic } from '@shared/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { CheckboxRow, ListRow } from '@/components/ListRow';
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
  const topics = CONTENT_TOPICS.filter((topic) => !suppressedTopics.includes(topic));

  function setSubscription(topic: ContentTopic, isSubscribed: boolean): void {
    const otherTopics = notificationTopics.filter((other) => other !== topic);
    updatePreferences({ notificationTopics: isSubscribed ? [...otherTopics, topic] : otherTopics });
    if (notificationTopics.length === 0 && permission === 'undetermined') {
      permissionRequest.run();
    }
  }

  return (
    <RowCard>
      <ListRow
        title={t('learn.announcements.topicsTitle')}
        subtitle={t('learn.announcements.topicsHint')}
      />
      {topics.map((topic) => (
        <CheckboxRow
          key={topic}
          title={t(`learn.topics.${topic}`)}
          leading={<TopicIllustration topic={topic} size={44} />}
          value={notificationTopics.includes(topic)}
          onChange={(isSubscribed) => setSubscription(topic, isSubscribed)}
        />
      ))}
    </RowCard>
  );
}
