import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DangerSignIllustration } from '@/components/illustrations/urgentHelp/DangerSignIllustration';
import { Notice } from '@/components/Notice';
import { useHardwareBack } from '@/hooks/useGoBack';
import {
  DANGER_SIGNS_BY_GROUP,
  type DangerSign,
  type DangerSignGroup,
} from '@/lib/urgentHelp/dangerSigns';
import { joinSentences } from '@/lib/urgentHelp/spokenText';

import { DangerSignAdvice } from './DangerSignAdvice';
import { HelpScreen } from './HelpScreen';
import { PictureRow } from './PictureRow';

interface DangerSignsProps {
  group: DangerSignGroup;
  onSignSelected?(): void;
  onBack(): void;
}

/** The signs of one group, then the advice for the selected one, which stays out of the route. */
export function DangerSigns({ group, onSignSelected, onBack }: DangerSignsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedSign, setSelectedSign] = useState<DangerSign | null>(null);
  useHardwareBack(selectedSign !== null, () => setSelectedSign(null));

  function selectSign(sign: DangerSign): void {
    setSelectedSign(sign);
    onSignSelected?.();
  }

  if (selectedSign) {
    return (
      <DangerSignAdvice group={group} sign={selectedSign} onBack={() => setSelectedSign(null)} />
    );
  }

  const signs = DANGER_SIGNS_BY_GROUP[group];
  const groupTitle = t(`urgentHelp.groups.${group}.title`);
  const spokenText = joinSentences([
    groupTitle,
    t('urgentHelp.dangerSigns.spokenInstruction'),
    ...signs.flatMap((sign) => [
      t(`urgentHelp.signs.${sign}.title`),
      t(`urgentHelp.signs.${sign}.detail`),
    ]),
    t('urgentHelp.dangerSigns.otherSign'),
  ]);

  return (
    <HelpScreen title={t('urgentHelp.dangerSigns.title')} spokenText={spokenText} onBack={onBack}>
      <View>
        <AppText variant="heading" role="heading" color="danger">
          {groupTitle}
        </AppText>
        <AppText color="textSecondary">{t('urgentHelp.dangerSigns.instruction')}</AppText>
      </View>
      {signs.map((sign) => (
        <PictureRow
          key={sign}
          picture={<DangerSignIllustration sign={sign} size={96} />}
          title={t(`urgentHelp.signs.${sign}.title`)}
          detail={t(`urgentHelp.signs.${sign}.detail`)}
          onPress={() => selectSign(sign)}
        />
      ))}
      <Notice text={t('urgentHelp.dangerSigns.otherSign')} />
    </HelpScreen>
  );
}
