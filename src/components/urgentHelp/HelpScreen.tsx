import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ListenButton } from '@/components/ListenButton';
import { Screen } from '@/components/Screen';

interface HelpScreenProps {
  title: string;
  spokenText: string;
  onBack(): void;
  children: ReactNode;
}

/** A screen whose listen button stays in view. It avoids BackHeader, which needs a router. */
export function HelpScreen({ title, spokenText, onBack, children }: HelpScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header
          title={title}
          leading={<IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        />
      }
      footer={<ListenButton text={spokenText} />}
    >
      {children}
    </Screen>
  );
}
