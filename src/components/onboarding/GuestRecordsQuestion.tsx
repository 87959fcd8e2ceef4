import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CalendarPage } from '@/components/illustrations/CalendarPage';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';

interface GuestRecordsQuestionProps {
  onAnswer(shouldAdopt: boolean): Promise<void>;
}

/** On a shared phone, records entered without an account may belong to someone else. */
export function GuestRecordsQuestion({ onAnswer }: GuestRecordsQuestionProps): ReactElement {
  const { t } = useTranslation();
  const answer = useAction(onAnswer);
  return (
    <Screen isCentered>
      <StatusView
        illustration={CalendarPage}
        title={t('onboarding.guestRecords.title')}
        message={t('onboarding.guestRecords.message')}
      >
        <Button
          label={t('onboarding.guestRecords.adopt')}
          isDisabled={answer.isPending}
          onPress={() => answer.run(true)}
        />
        <Button
          variant="outlined"
          label={t('onboarding.guestRecords.decline')}
          isDisabled={answer.isPending}
          onPress={() => answer.run(false)}
        />
      </StatusView>
    </Screen>
  );
}
