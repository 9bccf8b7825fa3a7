import dayjs from 'dayjs';
import * as v from 'valibot';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

/** `day` is a date in Korea, or null for whichever day is today. */
type Trip = { day: string | null };

const isCalendarDate = (date: string) => dayjs(date).format('YYYY-MM-DD') === date;

export const tripDay = v.nullable(v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate)));

const tripStore = defineStore<Editable<Trip>>((set, _get, services) =>
  editable(storedFields<Trip>(services, 'trip', { day: tripDay }, { day: null }), set),
);

export const useTrip = hookFor(tripStore);
