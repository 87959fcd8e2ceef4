import { getSlotEnd, JOIN_TIMEOUT_MS } from '@shared/bookingTimes';
import { addMilliseconds } from '@shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatBubbles } from '@/components/illustrations/ChatBubbles';
import { Hourglass } from '@/components/illustrations/consultation/Hourglass';
import { Tag } from '@/components/Tag';
import { UrgentHelpButton } from '@/components/urgentHelp/UrgentHelpButton';
import { SPACING } from '@/constants/theme';
import { usePeer } from '@/hooks/consultation/usePeer';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useProfile } from '@/hooks/useProfile';
import type { Booking } from '@/lib/booking/bookings';

import { ThreadCard } from './ThreadCard';

/** The waiting state until the other person arrives, then a greeting. */
export function WelcomeCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { role } = useProfile();
  const { formatTime } = useDateFormatter();
  const { name, hasJoined } = usePeer(booking);
  const texts = `consultation.welcome.${role}.${hasJoined ? 'started' : 'waiting'}` as const;
  const joinDeadline = addMilliseconds(new Date(booking.start), JOIN_TIMEOUT_MS);
  const slotTimes = { start: formatTime(booking.start), end: formatTime(getSlotEnd(booking)) };

  return (
    <ThreadCard
      picture={hasJoined ? <ChatBubbles size={48} /> : <Hourglass size={88} />}
      title={t(`${texts}.title`)}
      message={t(`${texts}.message`, { name, time: formatTime(joinDeadline) })}
    >
      <View style={styles.row}>
        <Tag icon="clock" label={t('consultation.welcome.slot', slotTimes)} />
        {role === 'pro' && (
          <>
            <Tag icon="tag" label={t(`booking.topics.${booking.topic}`)} />
            <Tag icon="user" label={t(`common.ageBands.${booking.member.ageBand}`)} />
            <Tag icon="map-pin" label={t(`common.countries.${booking.country}`)} />
            <Tag icon="globe" label={t(`booking.languages.${booking.member.language}`)} />
          </>
        )}
      </View>
      {role === 'member' && !hasJoined && (
        <View style={styles.row}>
          <UrgentHelpButton />
        </View>
      )}
    </ThreadCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
