// Every browser has Intl.PluralRules, so the web build leaves the polyfill out.
export {};
