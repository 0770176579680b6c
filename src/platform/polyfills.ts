// Hermes lacks crypto.getRandomValues (needed by uuid) and Intl.PluralRules (needed by i18next).
import 'intl-pluralrules';
import 'react-native-get-random-values';
import './structuredClone';
