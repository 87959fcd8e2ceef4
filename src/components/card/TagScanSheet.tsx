import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { PhoneAndTag } from '@/components/illustrations/card/PhoneAndTag';
import { TagFailure, TagSuccess } from '@/components/illustrations/card/tagResults';
import { Sheet } from '@/components/Sheet';
import { StatusView } from '@/components/StatusView';
import type { TagScan } from '@/hooks/card/useTagScan';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/providers/RuntimeProvider';

const ILLUSTRATIONS: Partial<Record<NonNullable<TagScan['status']>, IllustrationComponent>> = {
  waiting: PhoneAndTag,
  written: TagSuccess,
};

export function TagScanSheet({ status, startScan, closeScan }: TagScan): ReactElement | null {
  const { t } = useTranslation();
  const { nfc } = useServices();
  const openSettings = useAction(() => nfc.openSettings());
  if (!status) {
    return null;
  }
  const canRetry = status !== 'waiting' && status !== 'written' && status !== 'missing';
  return (
    <Sheet onDismiss={closeScan}>
      <View collapsable={false} aria-live="polite">
        <StatusView
          illustration={ILLUSTRATIONS[status] ?? TagFailure}
          title={t(`card.scan.${status}.title`)}
          message={t(`card.scan.${status}.message`)}
        >
          {status === 'disabled' && (
            <Button label={t('card.openSettings')} icon="settings" onPress={openSettings.run} />
          )}
          {canRetry && (
            <Button
              variant="tonal"
              label={t('common.retry')}
              icon="refresh-cw"
              onPress={startScan}
            />
          )}
          <Button
            variant={status === 'written' ? 'filled' : 'outlined'}
            label={status === 'waiting' ? t('common.cancel') : t('common.close')}
            onPress={closeScan}
          />
        </StatusView>
      </View>
    </Sheet>
  );
}
