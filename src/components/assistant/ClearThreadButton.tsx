import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { getThreadStore } from '@/stores/assistant/threadStore';

export function ClearThreadButton(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const store = getThreadStore(useAccount());
  const [isConfirming, setIsConfirming] = useState(false);

  const clear = useAction(async () => {
    setIsConfirming(false);
    await store.clearThread();
    const text = await store.sendDeletion().then(
      () => t('assistant.clear.done'),
      () => t('assistant.clear.doneOnPhone'),
    );
    system.showSnackbar({ text });
  });

  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('assistant.clear.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('assistant.clear.title')}
          message={t('assistant.clear.message')}
          actions={[
            {
              label: t('assistant.clear.confirm'),
              accent: 'danger',
              icon: 'trash-2',
              onPress: () => clear.run(),
            },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
