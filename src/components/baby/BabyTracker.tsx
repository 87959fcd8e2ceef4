import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceGroup } from '@/components/Chip';
import { MotherAndBaby } from '@/components/illustrations/pregnancy/MotherAndBaby';
import { StatusView } from '@/components/StatusView';
import { SectionRedirect } from '@/components/tracking/SectionRedirect';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { listBirths, type Birth } from '@/lib/baby/births';
import { joinChildNames } from '@/lib/baby/childNames';

import { BirthCards } from './BirthCards';

function AddBabyPrompt(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card>
      <StatusView
        illustration={MotherAndBaby}
        title={t('baby.empty.title')}
        message={t('baby.empty.message')}
        action={{
          icon: 'plus',
          label: t('baby.empty.action'),
          onPress: () => router.push('/baby/form'),
        }}
      />
    </Card>
  );
}

export function BabyTracker(): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormatter();
  const births = listBirths(useRecordSnapshot());
  const [hadBirthOnMount] = useState(births.length > 0);
  const [selectedBirthId, setSelectedBirthId] = useState<string>();
  const birth = births.find(({ id }) => id === selectedBirthId) ?? births[0];

  function getBirthLabel(option: Birth): string {
    return option.children.some(({ name }) => name)
      ? joinChildNames(t, option)
      : formatFullDate(option.date);
  }

  if (!birth) {
    // She may have removed a child who died, so she is not invited to add one.
    return hadBirthOnMount ? <SectionRedirect section="cycle" /> : <AddBabyPrompt />;
  }
  return (
    <>
      {births.length > 1 && (
        <ChoiceGroup
          label={t('baby.children')}
          choices={births.map((option) => ({ value: option.id, label: getBirthLabel(option) }))}
          value={birth.id}
          onChange={(birthId) => setSelectedBirthId(birthId)}
        />
      )}
      <BirthCards birth={birth} />
    </>
  );
}
