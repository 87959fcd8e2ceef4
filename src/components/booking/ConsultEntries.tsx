import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { ChatBubbles } from '@/components/illustrations/ChatBubbles';
import { Midwife } from '@/components/illustrations/Midwife';
import { ListRow } from '@/components/ListRow';
import { StaggeredEntry } from '@/components/StaggeredEntry';

import { Identity } from './Identity';

export function BookEntry(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <StaggeredEntry index={0}>
      <Card>
        <Identity
          picture={<Midwife size={72} />}
          title={t('booking.consult.title')}
          subtitle={t('booking.consult.message')}
        />
        <Button
          icon="calendar"
          label={t('booking.book')}
          onPress={() => router.navigate('/book')}
        />
      </Card>
    </StaggeredEntry>
  );
}

export function AssistantEntry(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <StaggeredEntry index={1}>
      <RowCard>
        <ListRow
          leading={<ChatBubbles size={52} />}
          title={t('home.shortcuts.assistant.title')}
          subtitle={t('home.shortcuts.assistant.subtitle')}
          onPress={() => router.navigate('/assistant')}
        />
      </RowCard>
    </StaggeredEntry>
  );
}
