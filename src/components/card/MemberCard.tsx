import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { StaggeredEntry } from '@/components/StaggeredEntry';
import { ErrorView } from '@/components/StatusView';
import { ConfirmationButton } from '@/components/tracking/ConfirmationButton';
import { useCardSummary } from '@/hooks/card/useCardSummary';
import { useHealthCard } from '@/hooks/card/useHealthCard';

import { CardFace } from './CardFace';
import { CodeChangeNotice } from './CodeChangeNotice';
import { ShareSection } from './ShareSection';
import { TagSection } from './TagSection';

export function MemberCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { card, supersededCode, creation, replacement } = useHealthCard();
  const summary = useCardSummary();

  if (!card) {
    return creation.error ? (
      <ErrorView error={creation.error} onRetry={creation.run} />
    ) : (
      <Skeleton />
    );
  }
  const { cardCode } = card;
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
      <Button
        variant={summary.bloodGroup ? 'text' : 'tonal'}
        icon="droplet"
        label={t(summary.bloodGroup ? 'card.bloodGroup.edit' : 'card.bloodGroup.add')}
        onPress={() => router.push('/blood-group')}
      />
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
