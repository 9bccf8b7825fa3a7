import { useTranslation } from 'react-i18next';
import { localized } from '@/lib/localize';
import { useLook } from './use-look';

/** `t` gives the app's own words, and `local` a catalogue record's, in the traveller's language. */
export function useText() {
  const { t } = useTranslation();
  const { language } = useLook();
  const local = <T extends { ko?: object }, K extends keyof T & keyof NonNullable<T['ko']>>(record: T, field: K) =>
    localized(record, field, language);
  return { t, local, language };
}
