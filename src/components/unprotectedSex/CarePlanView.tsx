import type { EmergencyPurpose } from '@shared/emergencyNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RapidTest, Support } from '@/components/illustrations/unprotectedSex/careSteps';
import { EmergencyNumbers } from '@/components/urgentHelp/EmergencyNumbers';
import { HelpScreen } from '@/components/urgentHelp/HelpScreen';
import { SeekCareBanner } from '@/components/urgentHelp/SeekCareBanner';
import { TopicCard } from '@/components/urgentHelp/TopicCard';
import { useDeviceState } from '@/hooks/useDeviceState';
import { describeTreatment } from '@/lib/unprotectedSex/describeTreatment';
import { planCare, type ElapsedTime, type TreatmentOption } from '@/lib/unprotectedSex/planCare';
import { describeEmergencyNumbers, joinSentences } from '@/lib/urgentHelp/spokenText';

import { TreatmentCard } from './TreatmentCard';

const SUPPORT_PURPOSES: EmergencyPurpose[] = ['violence', 'child', 'police', 'medical'];

interface CarePlanViewProps {
  elapsedTime: ElapsedTime;
  onBack(): void;
}

function renderOption(option: TreatmentOption): ReactElement {
  return <TreatmentCard key={option.treatment} option={option} />;
}

export function CarePlanView({ elapsedTime, onBack }: CarePlanViewProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useDeviceState();
  const { priority, possibleOptions, expiredOptions } = planCare(elapsedTime);
  const destinationTitle = t(`unprotectedSex.destinations.${priority}.title`);
  const destinationMessage = t(`unprotectedSex.destinations.${priority}.message`);

  function listSpokenTexts(option: TreatmentOption): string[] {
    const { title, status, message, timeLimit } = describeTreatment(t, option);
    return [title, status, message, timeLimit];
  }

  const spokenText = joinSentences([
    destinationTitle,
    destinationMessage,
    ...possibleOptions.flatMap(listSpokenTexts),
    t('unprotectedSex.testing.title'),
    t('unprotectedSex.testing.message'),
    ...expiredOptions.flatMap(listSpokenTexts),
    t('unprotectedSex.support.title'),
    t('unprotectedSex.support.message'),
    describeEmergencyNumbers(t, country, SUPPORT_PURPOSES),
  ]);

  return (
    <HelpScreen title={t('unprotectedSex.planTitle')} spokenText={spokenText} onBack={onBack}>
      <SeekCareBanner title={destinationTitle} message={destinationMessage} />
      {possibleOptions.map(renderOption)}
      <TopicCard
        illustration={RapidTest}
        title={t('unprotectedSex.testing.title')}
        message={t('unprotectedSex.testing.message')}
      />
      {expiredOptions.map(renderOption)}
      <TopicCard
        illustration={Support}
        title={t('unprotectedSex.support.title')}
        message={t('unprotectedSex.support.message')}
      >
        <EmergencyNumbers purposes={SUPPORT_PURPOSES} />
      </TopicCard>
      <AppText variant="secondary" isCentered>
        {t('common.disclaimer')}
      </AppText>
    </HelpScreen>
  );
}
