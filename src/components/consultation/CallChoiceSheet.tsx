import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import type { CallMedia } from '@/lib/consultation/callSignals';
import { useColors } from '@/providers/ThemeProvider';
import type { CallStore } from '@/stores/consultation/callStore';

const CALL_MEDIA: CallMedia[] = ['video', 'audio'];

interface CallChoiceSheetProps {
  call: CallStore;
  onClose(): void;
}

export function CallChoiceSheet({ call, onClose }: CallChoiceSheetProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'consultation.call.choice' });
  const colors = useColors();
  const isSpeakerEnabled = useStore(call, (state) => state.isSpeakerEnabled);
  const [chosenMedia, setChosenMedia] = useState<CallMedia>();
  const starting = useAction(
    async (media: CallMedia) => {
      setChosenMedia(media);
      await call.startCall(media);
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <Sheet onDismiss={onClose}>
      <AppText variant="heading" role="heading">
        {t('title')}
      </AppText>
      <RowCard>
        {CALL_MEDIA.map((media) => (
          <ListRow
            key={media}
            leading={<IconCircle name={media === 'video' ? 'video' : 'phone'} />}
            title={t(`${media}.title`)}
            subtitle={t(`${media}.cost`)}
            trailing={
              starting.isPending && chosenMedia === media ? (
                <ActivityIndicator color={colors.primary} />
              ) : undefined
            }
            onPress={() => starting.run(media)}
          />
        ))}
      </RowCard>
      {starting.errorMessage ? <Notice accent="danger" text={starting.errorMessage} /> : null}
      <RowCard>
        <SwitchRow
          title={t('speaker.title')}
          subtitle={t(isSpeakerEnabled ? 'speaker.enabled' : 'speaker.disabled')}
          value={isSpeakerEnabled}
          onChange={call.setSpeakerEnabled}
        />
      </RowCard>
    </Sheet>
  );
}
