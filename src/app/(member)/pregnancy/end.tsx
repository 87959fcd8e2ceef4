import { useState, type ReactElement } from 'react';

import { EndingForm } from '@/components/pregnancy/EndingForm';
import { OutcomeScreen } from '@/components/pregnancy/OutcomeScreen';
import { BackRedirect } from '@/components/tracking/BackRedirect';
import { useRecords } from '@/hooks/useRecords';
import {
  findActivePregnancy,
  findLastEndedPregnancy,
  hasEnded,
} from '@/lib/pregnancy/pregnancyState';

/** Shows the form while the pregnancy is active, then its outcome. Undoing the ending closes it. */
export default function PregnancyEndScreen(): ReactElement {
  const pregnancies = useRecords('pregnancy');
  const [pregnancyId] = useState(
    () => (findActivePregnancy(pregnancies) ?? findLastEndedPregnancy(pregnancies))?.id,
  );
  const [hasShownOutcome, setHasShownOutcome] = useState(false);
  const pregnancy = pregnancies.find(({ id }) => id === pregnancyId);

  if (pregnancy && hasEnded(pregnancy)) {
    if (!hasShownOutcome) {
      setHasShownOutcome(true);
    }
    return <OutcomeScreen pregnancy={pregnancy} />;
  }
  return pregnancy?.status === 'active' && !hasShownOutcome ? (
    <EndingForm pregnancy={pregnancy} />
  ) : (
    <BackRedirect />
  );
}
