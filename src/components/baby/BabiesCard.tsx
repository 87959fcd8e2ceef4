import { MAX_CHILD_NAME_LENGTH } from '@shared/pregnancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceGroup } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { TextField } from '@/components/TextField';
import { resizeBabyDrafts, type BabyDraft } from '@/lib/baby/childChanges';

const BABY_COUNTS = [1, 2, 3];

interface BabiesCardProps {
  babies: BabyDraft[];
  /** The number of stored children. Removing one of those takes a confirmation instead. */
  minCount?: number;
  onChange(babies: BabyDraft[]): void;
}

/** The number of babies in a birth, and their names. */
export function BabiesCard({ babies, minCount = 1, onChange }: BabiesCardProps): ReactElement {
  const { t } = useTranslation();
  const countLabel = t('baby.form.count');
  const counts = BABY_COUNTS.filter((count) => count >= minCount);

  function renameBaby(birthOrder: number, name: string): void {
    onChange(babies.map((baby) => (baby.birthOrder === birthOrder ? { ...baby, name } : baby)));
  }

  return (
    <Card>
      <FormField label={countLabel}>
        <ChoiceGroup
          label={countLabel}
          columnCount={counts.length}
          choices={counts.map((count) => ({
            value: count,
            label: t('baby.form.babies', { count }),
          }))}
          value={babies.length}
          onChange={(count) => onChange(resizeBabyDrafts(babies, count))}
        />
      </FormField>
      {babies.map(({ birthOrder, name }) => (
        <TextField
          key={birthOrder}
          label={
            babies.length > 1 ? t('baby.form.numberedName', { birthOrder }) : t('baby.form.name')
          }
          placeholder={t('baby.form.namePlaceholder')}
          autoCapitalize="words"
          maxLength={MAX_CHILD_NAME_LENGTH}
          value={name}
          onChangeText={(text) => renameBaby(birthOrder, text)}
        />
      ))}
    </Card>
  );
}
