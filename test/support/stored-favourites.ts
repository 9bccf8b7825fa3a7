const FIRST_SAVED_AT_MS = Date.parse('2027-01-01T00:00:00Z');

/** Storage entries, by key, for `sites` saved one second apart in the given order. Values are not yet JSON. */
export const createStoredFavourites = (sites) =>
  Object.fromEntries(
    sites.map(({ id, name }, index) => [
      `favourite.${id}`,
      { siteId: id, name, savedAt: new Date(FIRST_SAVED_AT_MS + index * 1000).toISOString() },
    ]),
  );
