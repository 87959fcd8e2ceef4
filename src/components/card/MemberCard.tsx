import { buildCardSummary } from '@shared/cardSummary';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { StaggeredEntry } from '@/components/StaggeredEntry';
import { ErrorView } from '@/components/StatusView';
import { ConfirmationButton } from '@/components/tracking/ConfirmationButton';
import { useHealthCard } from '@/hooks/card/useHealthCard';
import { useRecords } from '@/hooks/useRecords';

import { CardFace } from './CardFace';
import { CodeChangeNotice } from './CodeChangeNotice';
import { ShareSection } from './ShareSection';
import { TagSection } from './TagSection';

export function MemberCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { card, supersededCode, creation, replacement } = useHealthCard();
  const summary = buildCardSummary(useRecords('pregnancy'), useRecords('visit'));

  if (!card) {
    return creation.error ? (
      <ErrorView error={creation.error} onRetry={creation.run} />
    ) : (
      <Skeleton />
    );
  }
  const { cardCode } = card;
  const canAddBloodGroup = summary.dueDate !== null && summary.bloodGroup === null;
  return (
    <>
      {supersededCode ? (
        <CodeChangeNotice supersededCode={supersededCode} cardCode={cardCode} />
      ) : null}
      <StaggeredEntry index={0}>
        <CardFace cardCode={cardCode} summary={summary} />
      </StaggeredEntry>
      <AppText variant="secondary" isCentered>
        {t('card.hint')}
      </AppText>
      {canAddBloodGroup && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('card.addBloodGroup')}
          onPress={() => router.push('/pregnancy/form')}
        />
      )}
      <ShareSection key={cardCode} cardCode={cardCode} />
      <TagSection card={card} />
      <ConfirmationButton
        icon="refresh-cw"
        label={t('card.replacement.action')}
        question={t('card.replacement.question')}
        message={t('card.replacement.message')}
        confirmLabel={t('card.replacement.confirm')}
        onConfirm={replacement.run}
      />
    </>
  );
}
