import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { DangerSignIllustration } from '@/components/illustrations/urgentHelp/DangerSignIllustration';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useDeviceState } from '@/hooks/useDeviceState';
import type { DangerSign, DangerSignGroup } from '@/lib/urgentHelp/dangerSigns';
import { describeEmergencyNumbers, joinSentences } from '@/lib/urgentHelp/spokenText';

import { EmergencyNumbers } from './EmergencyNumbers';
import { HelpScreen } from './HelpScreen';
import { SeekCareBanner } from './SeekCareBanner';

interface DangerSignAdviceProps {
  group: DangerSignGroup;
  sign: DangerSign;
  onBack(): void;
}

export function DangerSignAdvice({ group, sign, onBack }: DangerSignAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useDeviceState();
  const signTitle = t(`urgentHelp.signs.${sign}.title`);
  const advice = joinSentences([
    t('urgentHelp.seekCare.message'),
    t(`urgentHelp.groups.${group}.advice`),
  ]);
  const spokenText = joinSentences([
    signTitle,
    t('urgentHelp.dangerSigns.isDangerSign'),
    t('urgentHelp.seekCare.title'),
    t('urgentHelp.seekCare.nobodyNotified'),
    describeEmergencyNumbers(t, country, ['medical']),
    advice,
  ]);

  return (
    <HelpScreen
      title={t('urgentHelp.dangerSigns.chosenTitle')}
      spokenText={spokenText}
      onBack={onBack}
    >
      <RowCard>
        <ListRow
          leading={<DangerSignIllustration sign={sign} size={64} />}
          title={signTitle}
          subtitle={t('urgentHelp.dangerSigns.isDangerSign')}
        />
      </RowCard>
      <SeekCareBanner message={t('urgentHelp.seekCare.nobodyNotified')}>
        <EmergencyNumbers purposes={['medical']} />
      </SeekCareBanner>
      <Notice icon="users" title={t('urgentHelp.dangerSigns.onTheWay')} text={advice} />
    </HelpScreen>
  );
}
