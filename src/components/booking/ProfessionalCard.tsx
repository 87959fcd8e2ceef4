import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/booking/describeBooking';
import type { Schemas } from '@/types/models';

import { ProfessionalAvatar } from './ProfessionalAvatar';

interface ProfessionalCardProps {
  professional: Schemas['ListedProfessional'];
  onPress(): void;
}

export function ProfessionalCard({ professional, onPress }: ProfessionalCardProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, specialty, languages, nextSlotStart } = professional;
  const time = useDateFormatter().formatRelativeDateTime(nextSlotStart, useServerNow());
  const languageNames = languages.map((language) => t(`booking.languages.${language}`));
  return (
    <RowCard>
      <ListRow
        leading={<ProfessionalAvatar specialty={specialty} size={60} />}
        title={displayName}
        subtitle={joinDetails([t(`booking.specialties.${specialty}`), languageNames.join(', ')])}
        // With a chevron, the tag wraps at 320 dp.
        trailing={false}
        onPress={onPress}
      >
        <Tag
          icon="clock"
          label={t('booking.professionals.nextSlot', { time })}
          style={styles.tag}
        />
      </ListRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({ tag: { marginTop: SPACING.xs } });
