import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Identity } from '@/components/booking/Identity';
import { ProfessionalAvatar } from '@/components/booking/ProfessionalAvatar';
import { Card, Divider } from '@/components/Card';
import { Tag } from '@/components/Tag';
import type { Schemas } from '@/types/models';

function ProfileField({ label, values }: { label: string; values: string[] }): ReactElement {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <AppText color="textSecondary">{values.join(', ')}</AppText>
    </View>
  );
}

export function ProfileCard({
  profile,
}: {
  profile: Schemas['ProfessionalProfile'];
}): ReactElement {
  const { t } = useTranslation();
  const { displayName, specialty, status, topics, countries, languages } = profile;
  return (
    <Card>
      <Identity
        picture={<ProfessionalAvatar specialty={specialty} size={76} />}
        title={displayName}
        subtitle={t(`booking.specialties.${specialty}`)}
      >
        {status === 'verified' && (
          <Tag icon="check-circle" label={t('booking.professionals.verified')} />
        )}
      </Identity>
      <Divider />
      <ProfileField
        label={t('pro.profile.topics')}
        values={topics.map((topic) => t(`booking.topics.${topic}`))}
      />
      <ProfileField
        label={t('pro.profile.countries')}
        values={countries.map((country) => t(`common.countries.${country}`))}
      />
      <ProfileField
        label={t('pro.profile.languages')}
        values={languages.map((language) => t(`booking.languages.${language}`))}
      />
      <Divider />
      <AppText variant="secondary">{t('pro.profile.changeHint')}</AppText>
    </Card>
  );
}
