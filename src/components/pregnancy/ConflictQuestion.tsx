import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecords } from '@/hooks/useRecords';
import { planConflictResolution } from '@/lib/pregnancy/pregnancyChanges';
import { listActivePregnancies, type Pregnancy } from '@/lib/pregnancy/pregnancyState';
import { useAccount } from '@/providers/AccountProvider';

/** Asks which dates are right after two devices each started a pregnancy. */
export function ConflictQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const { records } = useAccount();
  const { formatDay, formatFullDate } = useDateFormatter();
  const pregnancies = listActivePregnancies(useRecords('pregnancy'));
  const resolution = useAction((selected: Pregnancy) =>
    records.applyChanges(planConflictResolution(selected, pregnancies)),
  );
  if (pregnancies.length < 2) {
    return null;
  }
  return (
    <Notice
      icon="help-circle"
      title={t('pregnancy.conflict.title')}
      text={t('pregnancy.conflict.message')}
    >
      <RowCard>
        {pregnancies.map((pregnancy) => (
          <ListRow
            key={pregnancy.id}
            title={t('pregnancy.dueDate', { date: formatFullDate(pregnancy.dueDate) })}
            subtitle={t('pregnancy.lmpDate', { date: formatDay(pregnancy.lmpDate) })}
            onPress={() => resolution.run(pregnancy)}
          />
        ))}
      </RowCard>
    </Notice>
  );
}
