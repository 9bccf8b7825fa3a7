// Hermes has no `Intl.PluralRules`. Without it, i18next looks up `_one` keys in Korean and falls back to English.
import 'intl-pluralrules';
