import * as z from 'zod/mini';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

/** `day` is a date in Korea, or null for whichever day is today. */
type Trip = { day: string | null };

export const tripDay = z.nullable(z.iso.date());

const tripStore = defineStore<Editable<Trip>>((set, _get, services) =>
  editable(storedFields<Trip>(services, 'trip', { day: tripDay }, { day: null }), set),
);

export const useTrip = hookFor(tripStore);
