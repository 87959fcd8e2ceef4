import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PhoneAndTag } from '@/components/illustrations/card/PhoneAndTag';
import { TagSuccess } from '@/components/illustrations/card/tagResults';
import { Notice } from '@/components/Notice';
import { useTagScan } from '@/hooks/card/useTagScan';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { recordTagWrite, type HealthCard } from '@/stores/card/healthCard';

import { IllustratedSection } from './IllustratedSection';
import { TagScanSheet } from './TagScanSheet';

export function TagSection({
  card: { cardCode, nfcWrittenAt },
}: {
  card: HealthCard;
}): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const { nfc } = useServices();
  const { formatFullDate } = useDateFormatter();
  const tagScan = useTagScan(async (request) => {
    const { status } = await nfc.writeText(cardCode, request);
    if (status !== 'success') {
      return status;
    }
    return (await recordTagWrite(account, cardCode)) ? 'written' : 'outdatedCode';
  });

  if (tagScan.isSupported === undefined) {
    return null;
  }
  if (!tagScan.isSupported) {
    return <Notice accent="primary" text={t('card.tag.unsupported')} />;
  }
  return (
    <IllustratedSection
      illustration={nfcWrittenAt ? TagSuccess : PhoneAndTag}
      title={t('card.tag.title')}
      message={
        nfcWrittenAt
          ? t('card.tag.writtenOn', { date: formatFullDate(nfcWrittenAt) })
          : t('card.tag.message')
      }
    >
      <Button
        variant="tonal"
        icon="radio"
        label={nfcWrittenAt ? t('card.tag.writeAgain') : t('card.tag.write')}
        onPress={tagScan.startScan}
      />
      <TagScanSheet {...tagScan} />
    </IllustratedSection>
  );
}
