import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { Signpost } from '@/components/illustrations/Signpost';
import { StatusView } from '@/components/StatusView';
import { useProfessionals } from '@/hooks/booking/useAvailability';
import { useAction } from '@/hooks/useAction';
import type { Booking } from '@/lib/booking/bookings';
import type { BookingFilter } from '@/lib/booking/slots';
import type { Schemas } from '@/types/models';

import { FilterSheet } from './FilterSheet';
import { HorizontalRow } from './HorizontalRow';
import { LoadingView } from './LoadingView';
import { ProfessionalCard } from './ProfessionalCard';
import { SlotSheet } from './SlotSheet';

function FilterChips({
  filter,
  onPress,
}: {
  filter: BookingFilter;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const modeLabel = filter.mode
    ? t(`booking.modes.${filter.mode}`)
    : t('booking.filters.anyModeChip');
  const chips = [
    { label: t(`booking.topics.${filter.topic}`), isSelected: true },
    { label: modeLabel, isSelected: filter.mode !== undefined },
    { label: t(`common.countries.${filter.country}`), isSelected: false },
  ];
  return (
    <HorizontalRow>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} role="button" onPress={onPress} />
      ))}
    </HorizontalRow>
  );
}

function NoMatchCard({
  advice,
  onPress,
}: {
  advice: 'widenMode' | 'widenOther';
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <StatusView
        illustration={Signpost}
        title={t('booking.professionals.empty.title')}
        message={t(`booking.professionals.empty.${advice}`)}
        action={{
          label: t(`booking.professionals.empty.${advice}Action`),
          icon: 'sliders',
          onPress,
        }}
      />
    </Card>
  );
}

interface ProfessionalSearchProps {
  filter: BookingFilter;
  onFilterChange(filter: BookingFilter): void;
  onRequested(booking: Booking): void;
}

export function ProfessionalSearch({
  filter,
  onFilterChange,
  onRequested,
}: ProfessionalSearchProps): ReactElement {
  const { data: professionals, error, refetch } = useProfessionals(filter);
  const refresh = useAction(() => refetch({ throwOnError: professionals !== undefined }));
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selected, setSelected] = useState<Schemas['ListedProfessional'] | null>(null);

  const noMatchCard = filter.mode ? (
    <NoMatchCard
      advice="widenMode"
      onPress={() => onFilterChange({ ...filter, mode: undefined })}
    />
  ) : (
    <NoMatchCard advice="widenOther" onPress={() => setIsFilterOpen(true)} />
  );

  function applyFilter(nextFilter: BookingFilter): void {
    setIsFilterOpen(false);
    onFilterChange(nextFilter);
  }

  return (
    <>
      <CardList
        data={professionals ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProfessionalCard professional={item} onPress={() => setSelected(item)} />
        )}
        header={<FilterChips filter={filter} onPress={() => setIsFilterOpen(true)} />}
        refreshing={professionals !== undefined && refresh.isPending}
        onRefresh={refresh.run}
        ListEmptyComponent={
          professionals ? noMatchCard : <LoadingView error={error} onRetry={refresh.run} />
        }
      />
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          onApply={applyFilter}
          onDismiss={() => setIsFilterOpen(false)}
        />
      )}
      {selected && (
        <SlotSheet
          professional={selected}
          filter={filter}
          onRequested={onRequested}
          onDismiss={() => setSelected(null)}
        />
      )}
    </>
  );
}
