import { useState, type ReactElement } from 'react';

import { EndingForm } from '@/components/pregnancy/EndingForm';
import { OutcomeScreen } from '@/components/pregnancy/OutcomeScreen';
import { BackRedirect } from '@/components/tracking/BackRedirect';
import { useRecords } from '@/hooks/useRecords';
import { findActivePregnancy, findLastEndedPregnancy } from '@/lib/pregnancy/pregnancyState';

/** Shows the form while the pregnancy is active, then its outcome. Undoing the ending closes it. */
export default function PregnancyEndScreen(): ReactElement {
  const pregnancies = useRecords('pregnancy');
  const activePregnancy = findActivePregnancy(pregnancies);
  const endedPregnancy = findLastEndedPregnancy(pregnancies);
  const [hasShownOutcome, setHasShownOutcome] = useState(false);
  if (endedPregnancy && !hasShownOutcome) {
    setHasShownOutcome(true);
  }

  if (endedPregnancy) {
    return <OutcomeScreen pregnancy={endedPregnancy} />;
  }
  return activePregnancy && !hasShownOutcome ? (
    <EndingForm pregnancy={activePregnancy} />
  ) : (
    <BackRedirect />
  );
}
