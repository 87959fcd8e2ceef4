import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { hasErrorCode, isConnectionError } from '@/lib/api/RequestError';
import { describeError } from '@/lib/describeError';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IllustrationComponent } from './illustrations/Canvas';
import { SignalTower } from './illustrations/SignalTower';
import { Signpost } from './illustrations/Signpost';

interface StatusViewProps {
  illustration: IllustrationComponent;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A picture, one sentence and one action: empty, error and confirmation states, and introductions. */
export function StatusView({
  illustration: Picture,
  title,
  message,
  action,
  children,
}: StatusViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        <Picture size={128} />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

interface RetryProps {
  onRetry(): void;
  isRetrying?: boolean;
}

function useRetryAction({ onRetry, isRetrying }: RetryProps): ButtonProps {
  const { t } = useTranslation();
  return {
    label: t('common.retry'),
    icon: 'refresh-cw',
    variant: 'tonal',
    isLoading: isRetrying,
    onPress: onRetry,
  };
}

export function OfflineView(retry: RetryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      illustration={SignalTower}
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      action={useRetryAction(retry)}
    />
  );
}

/** Explains why loading failed, with a retry. */
export function ErrorView({ error, ...retry }: RetryProps & { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const action = useRetryAction(retry);
  if (hasErrorCode(error, 'offline')) {
    return <OfflineView {...retry} />;
  }
  return (
    <StatusView
      illustration={isConnectionError(error) ? SignalTower : Signpost}
      title={t('common.errorTitle')}
      message={describeError(t, error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm, gap: SPACING.md },
  picture: { alignItems: 'center' },
  texts: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
