import { useEffect, useState } from 'react';

import { getLocalDate, getMsUntilNextDay } from '@/domain/progress/localDate';

import { useServices } from './ServicesContext';
import { useAppStateChange } from './useAppStateChange';

/** The local date. It changes at midnight, and on returning to the app in another time zone. */
export const useToday = (): string => {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(() => clock.getDate());

  useAppStateChange(status => {
    if (status === 'active') {
      setCheckedAt(clock.getDate());
    }
  });

  useEffect(() => {
    const timer = setTimeout(
      () => setCheckedAt(clock.getDate()),
      getMsUntilNextDay(checkedAt),
    );
    return () => clearTimeout(timer);
  }, [checkedAt, clock]);

  return getLocalDate(checkedAt);
};
