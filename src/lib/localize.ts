import type { Language } from './vocabulary';

/** A catalogue record's text in the given language, or its English where it has no Korean. */
export function localized<T extends { ko?: object }, K extends keyof T & keyof NonNullable<T['ko']>>(
  record: T,
  field: K,
  language: Language,
): T[K] {
  const korean = language === 'ko' ? (record.ko as Partial<Pick<T, K>> | undefined)?.[field] : undefined;
  return korean ?? record[field];
}
