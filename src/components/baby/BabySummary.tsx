import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MotherAndBaby } from '@/components/illustrations/pregnancy/MotherAndBaby';
import { AgeHeadline } from '@/components/tracking/AgeHeadline';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import type { Birth } from '@/lib/baby/births';
import { joinChildNames } from '@/lib/baby/childNames';
import { getBabyAge } from '@/lib/baby/getBabyAge';

export function BabySummary({ birth }: { birth: Birth }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormatter();
  const { unit, count, remainingDays } = getBabyAge(birth.date, useToday());
  const ageTexts =
    count === 0
      ? { headline: t('baby.firstDay') }
      : { count, headline: t(`pregnancy.units.${unit}`, { count }) };
  return (
    <AgeHeadline
      {...ageTexts}
      remainingDays={remainingDays}
      overline={joinChildNames(t, birth)}
      caption={t('baby.birthDate', { date: formatFullDate(birth.date) })}
      illustration={MotherAndBaby}
    />
  );
}
