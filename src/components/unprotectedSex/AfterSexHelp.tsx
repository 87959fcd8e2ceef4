import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ElapsedDays } from '@/components/illustrations/unprotectedSex/ElapsedDays';
import { Notice } from '@/components/Notice';
import { HelpScreen } from '@/components/urgentHelp/HelpScreen';
import { PictureRow } from '@/components/urgentHelp/PictureRow';
import { useHardwareBack } from '@/hooks/useGoBack';
import { ELAPSED_TIMES, type ElapsedTime } from '@/lib/unprotectedSex/planCare';
import { joinSentences } from '@/lib/urgentHelp/spokenText';

import { CarePlanView } from './CarePlanView';

const ILLUSTRATED_DAY_COUNTS: Record<ElapsedTime, number | null> = {
  within24Hours: 1,
  within72Hours: 3,
  within120Hours: 5,
  over120Hours: 8,
  unknown: null,
};

/** One question, then what is still possible. The answer exists only in this component's state. */
export function AfterSexHelp({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<ElapsedTime | null>(null);
  useHardwareBack(answer !== null, () => setAnswer(null));

  if (answer) {
    return <CarePlanView elapsedTime={answer} onBack={() => setAnswer(null)} />;
  }

  const spokenText = joinSentences([
    t('unprotectedSex.reassurance'),
    t('unprotectedSex.nothingStored'),
    t('unprotectedSex.question'),
    ...ELAPSED_TIMES.map((elapsedTime) => t(`unprotectedSex.answers.${elapsedTime}.title`)),
  ]);

  return (
    <HelpScreen title={t('unprotectedSex.title')} spokenText={spokenText} onBack={onBack}>
      <Notice accent="primary" icon="lock" text={t('unprotectedSex.nothingStored')} />
      <View>
        <AppText variant="heading" role="heading">
          {t('unprotectedSex.question')}
        </AppText>
        <AppText color="textSecondary">{t('unprotectedSex.reassurance')}</AppText>
      </View>
      {ELAPSED_TIMES.map((elapsedTime) => (
        <PictureRow
          key={elapsedTime}
          picture={<ElapsedDays size={60} dayCount={ILLUSTRATED_DAY_COUNTS[elapsedTime]} />}
          title={t(`unprotectedSex.answers.${elapsedTime}.title`)}
          detail={t(`unprotectedSex.answers.${elapsedTime}.detail`)}
          onPress={() => setAnswer(elapsedTime)}
        />
      ))}
    </HelpScreen>
  );
}
