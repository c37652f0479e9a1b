// Hermes has no Intl.PluralRules, without which French would say "0 amis".
import 'intl-pluralrules';
