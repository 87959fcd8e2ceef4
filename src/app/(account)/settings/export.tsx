import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { BackHeader } from '@/components/Header';
import { OutgoingDocument } from '@/components/illustrations/privacy/OutgoingDocument';
import { Notice } from '@/components/Notice';
import { FactList, type Fact } from '@/components/privacy/FactList';
import { PinGate } from '@/components/privacy/PinGate';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';
import { readData } from '@/lib/api/client';
import { isConnectionError } from '@/lib/api/RequestError';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { shareDataExport } from '@/stores/privacy/dataExport';

function ExportForm({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const [isServerUnreachable, setIsServerUnreachable] = useState(false);
  const texts = t('settings.export.facts', { returnObjects: true });
  const deviceFact: Fact = { icon: 'smartphone', ...texts.device };
  const serverFact: Fact = { icon: 'cloud', ...texts.server };

  const deviceExport = useAction(async () => {
    await shareDataExport(services, account, null);
    setIsServerUnreachable(false);
  });
  const fullExport = useAction(async () => {
    try {
      await shareDataExport(services, account, await readData(account.api.GET('/me/export')));
    } catch (error) {
      if (!isConnectionError(error)) {
        throw error;
      }
      setIsServerUnreachable(true);
    }
  });
  const mainExport = account.isGuest ? deviceExport : fullExport;

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="share-2"
          label={t('settings.export.share')}
          isLoading={mainExport.isPending}
          onPress={mainExport.run}
        />
      }
    >
      <StatusView
        illustration={OutgoingDocument}
        title={t('settings.export.title')}
        message={t('settings.export.message')}
      />
      <Notice icon="alert-triangle" text={t('settings.export.warning')} />
      <FactList facts={account.isGuest ? [deviceFact] : [deviceFact, serverFact]} />
      {isServerUnreachable && (
        <Dialog
          title={t('common.offline.title')}
          message={t('settings.export.offline.message')}
          actions={[
            {
              label: t('settings.export.offline.confirm'),
              isLoading: deviceExport.isPending,
              onPress: deviceExport.run,
            },
          ]}
          onDismiss={() => setIsServerUnreachable(false)}
        />
      )}
    </Screen>
  );
}

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const header = <BackHeader title={t('settings.export.header')} />;
  return <PinGate header={header}>{() => <ExportForm header={header} />}</PinGate>;
}
