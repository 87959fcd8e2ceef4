import { BOOKING_TOPICS, type BookingTopic } from '@shared/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { Counsellor } from '@/components/illustrations/booking/Counsellor';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { ContraceptiveMethods } from '@/components/illustrations/learn/ContraceptiveMethods';
import { ExpectantMother } from '@/components/illustrations/learn/ExpectantMother';
import { RibbonShield } from '@/components/illustrations/learn/RibbonShield';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { StaggeredEntry } from '@/components/StaggeredEntry';
import { useProfile } from '@/hooks/useProfile';

const TOPIC_PICTURES: Record<BookingTopic, IllustrationComponent> = {
  contraception: ContraceptiveMethods,
  sti: RibbonShield,
  prenatal: ExpectantMother,
  advice: Counsellor,
};

export function TopicPicker({ onSelect }: { onSelect(topic: BookingTopic): void }): ReactElement {
  const { t } = useTranslation();
  const { ageBand } = useProfile();
  // A member under 15 gets no pregnancy prompt. The filter sheet still offers the topic.
  const topics = BOOKING_TOPICS.filter((topic) => topic !== 'prenatal' || ageBand !== '<15');
  return (
    <>
      <AppText variant="heading" role="heading">
        {t('booking.filters.topic')}
      </AppText>
      {topics.map((topic, index) => {
        const Picture = TOPIC_PICTURES[topic];
        return (
          <StaggeredEntry key={topic} index={index}>
            <RowCard>
              <ListRow
                leading={<Picture size={68} />}
                title={t(`booking.topics.${topic}`)}
                subtitle={t(`booking.topicHints.${topic}`)}
                onPress={() => onSelect(topic)}
              />
            </RowCard>
          </StaggeredEntry>
        );
      })}
      <Notice accent="primary" icon="lock" text={t('booking.professionals.privacy')} />
    </>
  );
}
