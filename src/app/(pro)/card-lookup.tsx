import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { LookupForm } from '@/components/cardLookup/LookupForm';
import { LookupSummary } from '@/components/cardLookup/LookupSummary';
import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useCardLookup } from '@/hooks/cardLookup/useCardLookup';

export default function CardLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const lookup = useCardLookup();
  const header = <BackHeader title={t('cardLookup.title')} />;

  if (lookup.result) {
    return (
      <Screen header={header}>
        <LookupSummary {...lookup.result} />
        <Button
          variant="outlined"
          icon="credit-card"
          label={t('cardLookup.result.next')}
          onPress={() => lookup.changeInput('')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="search"
          label={t('cardLookup.submit')}
          isLoading={lookup.isPending}
          onPress={lookup.submitInput}
        />
      }
    >
      <LookupForm lookup={lookup} />
    </Screen>
  );
}
