import { useCallback } from 'react';
import { getSenderProfile } from '../../database/contacts';
import { toCalendarDate } from '../../domain/calendarDate';
import type { InputDefaults } from '../../domain/forms/formInputs';
import { useServices } from '../../services/useServices';
import { useAsyncValue } from '../useAsyncValue';

/** Loads today's date and the sender profile for createInputs; undefined while loading. */
export function useInputDefaults(): InputDefaults | undefined {
  const { clock, database } = useServices();
  return useAsyncValue(
    useCallback(
      async () => ({
        today: toCalendarDate(clock.getTimeMs()),
        senderProfile: await getSenderProfile(database),
      }),
      [clock, database],
    ),
  );
}
