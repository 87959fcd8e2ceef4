import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/FormField';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import type { Schemas } from '@/types/models';

interface DeviceCardProps {
  session: Schemas['Session'];
  onRevoke(): Promise<void>;
}

export function DeviceCard({ session, onRevoke }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatRelativeDay } = useDateFormatter();
  const now = useServerNow();
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useAction(onRevoke, { errorDisplay: 'inline' });
  const name = session.deviceName || t('settings.devices.unnamed');

  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconCircle name="smartphone" accent={session.isCurrent ? 'primary' : 'warning'} />
        }
        title={name}
        subtitle={t('settings.devices.signedIn', { date: formatFullDate(session.createdAt) })}
      >
        {session.isCurrent ? (
          <Tag icon="check" label={t('settings.devices.current')} style={styles.tag} />
        ) : (
          <AppText variant="secondary">
            {t('settings.devices.lastUsed', { day: formatRelativeDay(session.lastUsedAt, now) })}
          </AppText>
        )}
      </ListRow>
      {!session.isCurrent && (
        <Button
          variant="tonal"
          accent="danger"
          icon="log-out"
          label={t('settings.devices.revoke')}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      )}
      {isConfirming && (
        <Dialog
          title={t('settings.devices.confirmTitle', { name })}
          message={t('settings.devices.confirmMessage')}
          actions={[
            {
              label: t('settings.devices.confirm'),
              accent: 'danger',
              isLoading: revocation.isPending,
              onPress: revocation.run,
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        >
          {revocation.errorMessage ? <FieldError message={revocation.errorMessage} /> : null}
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  tag: { marginTop: SPACING.xs },
  button: { marginBottom: SPACING.md },
});
