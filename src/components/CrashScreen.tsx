import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from './Header';
import { Signpost } from './illustrations/Signpost';
import { Screen } from './Screen';
import { StatusView } from './StatusView';
import { StandaloneUrgentHelp } from './urgentHelp/StandaloneUrgentHelp';
import { UrgentHelpButton } from './urgentHelp/UrgentHelpButton';

/** Replaces the whole app after a render error. Urgent help stays reachable without the router. */
export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  if (isHelpOpen) {
    return <StandaloneUrgentHelp onClose={() => setIsHelpOpen(false)} />;
  }
  return (
    <Screen
      isCentered
      header={
        <Header
          title={t('common.appName')}
          actions={<UrgentHelpButton onPress={() => setIsHelpOpen(true)} />}
        />
      }
    >
      <StatusView
        illustration={Signpost}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry }}
      />
    </Screen>
  );
}
