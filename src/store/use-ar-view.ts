import * as v from 'valibot';
import { defineStore, hookFor } from './define-store';
import { editable, storedFields, type Editable } from './persistence';

export const AR_VIEWS = ['camera', 'list'] as const;

type ArViewState = { view: (typeof AR_VIEWS)[number] };

/** Persisted, so that a user who cannot use the camera selects the list only once. */
const arViewStore = defineStore<Editable<ArViewState>>((set, _get, services) =>
  editable(storedFields<ArViewState>(services, 'ar', { view: v.picklist(AR_VIEWS) }, { view: 'camera' }), set),
);

export const useArView = hookFor(arViewStore);
