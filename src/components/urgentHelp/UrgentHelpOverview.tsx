import type { EmergencyPurpose } from '@shared/emergencyNumbers';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import {
  EmergencyContraception,
  Support,
} from '@/components/illustrations/unprotectedSex/careSteps';
import { useDeviceState } from '@/hooks/useDeviceState';
import type { DangerSignGroup } from '@/lib/urgentHelp/dangerSigns';
import {
  describeDangerSignGroups,
  describeEmergencyNumbers,
  joinSentences,
} from '@/lib/urgentHelp/spokenText';

import { DangerSignGroupTiles } from './DangerSignGroupTiles';
import { EmergencyNumbers } from './EmergencyNumbers';
import { HelpScreen } from './HelpScreen';
import { PictureRow } from './PictureRow';
import { SeekCareBanner } from './SeekCareBanner';
import { TopicCard } from './TopicCard';

type SectionName = 'seekCare' | 'dangerSigns' | 'afterSex' | 'protection';

interface Section {
  element: ReactElement;
  spokenTexts: string[];
}

interface Layout {
  sectionNames: SectionName[];
  protectionPurposes: EmergencyPurpose[];
}

const DEFAULT_LAYOUT: Layout = {
  sectionNames: ['seekCare', 'dangerSigns', 'afterSex', 'protection'],
  protectionPurposes: ['police', 'violence', 'child'],
};

const UNDER_15_LAYOUT: Layout = {
  sectionNames: ['seekCare', 'protection', 'afterSex', 'dangerSigns'],
  protectionPurposes: ['child', 'police', 'violence'],
};

interface UrgentHelpOverviewProps {
  /** Changes the order only: protection comes before pregnancy, and nothing is left out. */
  mayBeUnder15: boolean;
  onOpenDangerSigns(group: DangerSignGroup): void;
  onOpenAfterSex(): void;
  onBack(): void;
}

export function UrgentHelpOverview({
  mayBeUnder15,
  onOpenDangerSigns,
  onOpenAfterSex,
  onBack,
}: UrgentHelpOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { country } = useDeviceState();
  const { sectionNames, protectionPurposes } = mayBeUnder15 ? UNDER_15_LAYOUT : DEFAULT_LAYOUT;

  const sections: Record<SectionName, Section> = {
    seekCare: {
      element: (
        <SeekCareBanner message={t('urgentHelp.seekCare.message')}>
          <EmergencyNumbers purposes={['medical']} />
        </SeekCareBanner>
      ),
      spokenTexts: [
        t('urgentHelp.seekCare.title'),
        t('urgentHelp.seekCare.message'),
        describeEmergencyNumbers(t, country, ['medical']),
      ],
    },
    dangerSigns: {
      element: (
        <>
          <AppText variant="heading" role="heading">
            {t('urgentHelp.dangerSigns.chooseGroup')}
          </AppText>
          <DangerSignGroupTiles onSelect={onOpenDangerSigns} />
        </>
      ),
      spokenTexts: [describeDangerSignGroups(t)],
    },
    afterSex: {
      element: (
        <PictureRow
          picture={<EmergencyContraception size={80} />}
          title={t('unprotectedSex.link.title')}
          detail={t('unprotectedSex.link.detail')}
          onPress={onOpenAfterSex}
        />
      ),
      spokenTexts: [t('unprotectedSex.link.title'), t('unprotectedSex.link.detail')],
    },
    protection: {
      element: (
        <TopicCard
          illustration={Support}
          title={t('urgentHelp.protection.title')}
          message={t('urgentHelp.protection.message')}
        >
          <EmergencyNumbers purposes={protectionPurposes} />
        </TopicCard>
      ),
      spokenTexts: [
        t('urgentHelp.protection.title'),
        t('urgentHelp.protection.message'),
        describeEmergencyNumbers(t, country, protectionPurposes),
      ],
    },
  };

  return (
    <HelpScreen
      title={t('urgentHelp.title')}
      spokenText={joinSentences(sectionNames.flatMap((name) => sections[name].spokenTexts))}
      onBack={onBack}
    >
      {sectionNames.map((name) => (
        <Fragment key={name}>{sections[name].element}</Fragment>
      ))}
      <AppText variant="secondary" isCentered>
        {t('urgentHelp.seekCare.nobodyNotified')}
      </AppText>
    </HelpScreen>
  );
}
