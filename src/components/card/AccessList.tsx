import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { Padlock } from '@/components/illustrations/Padlock';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { CardSharingState } from '@/hooks/card/useCardSharing';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { describeError } from '@/lib/describeError';

const COLLAPSED_ROW_COUNT = 3;

export function AccessList({
  accesses,
  isConnected,
  loadError,
  reload,
}: CardSharingState): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormatter();
  const now = useServerNow();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!accesses && isConnected && !loadError) {
    return <Skeleton rowCount={1} />;
  }
  const visibleAccesses = isExpanded ? accesses : accesses?.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {t('card.accesses.title')}
      </AppText>
      {accesses?.length === 0 && (
        <ListRow
          leading={<Padlock size={TOUCH_TARGET_SIZE} />}
          title={t('card.accesses.emptyTitle')}
          subtitle={t('card.accesses.emptyMessage')}
        />
      )}
      {visibleAccesses?.map(({ id, professionalName, specialty, accessedAt }) => (
        <ListRow
          key={id}
          leading={<IconCircle name="eye" />}
          title={professionalName ?? t('card.accesses.deletedAccount')}
          subtitle={`${t(`booking.specialties.${specialty}`)} · ${formatRelativeDateTime(accessedAt, now)}`}
        />
      ))}
      {visibleAccesses?.length !== accesses?.length && (
        <Button
          variant="text"
          label={t('card.accesses.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!isConnected && <Notice icon="wifi-off" text={t('card.accesses.offline')} />}
      {isConnected && loadError ? (
        <Notice icon="cloud-off" text={describeError(t, loadError)}>
          <Button
            variant="outlined"
            icon="refresh-cw"
            label={t('common.retry')}
            isLoading={reload.isPending}
            onPress={reload.run}
          />
        </Notice>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
