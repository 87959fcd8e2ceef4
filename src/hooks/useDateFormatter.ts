import { useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from '@/lib/dateFormatter';

import { useDeviceState } from './useDeviceState';

export function useDateFormatter(): DateFormatter {
  const { language } = useDeviceState();
  return useMemo(() => createDateFormatter(language), [language]);
}
