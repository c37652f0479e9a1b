import type { HOME_COUNTRIES } from '@ride-hailing/domain/vocabulary';

const COUNTRIES_EN: Record<(typeof HOME_COUNTRIES)[number], string> = {
  FR: 'France',
  BE: 'Belgium',
  DZ: 'Algeria',
  AO: 'Angola',
  SN: 'Senegal',
  CI: 'Ivory Coast',
  ML: 'Mali',
  MT: 'Malta',
};

export const en = {
  headline: 'Know the price before you ride',
  pitch: 'Verified drivers at any hour. Pay in cash, no card needed.',
  phone: 'Phone number',
  chooseCountry: 'Choose your country',
  countryButton: 'Country: {{country}}, {{diallingCode}}',
  countries: COUNTRIES_EN,
  demo: {
    signIn: 'Demo: any mobile number works.',
    rider: 'Sample number',
    driver: 'Demo driver',
    code: 'Demo: no text is sent. Your code is {{code}}.',
    fill: 'Use code',
  },
  code: {
    title: 'Enter your code',
    sentTo: 'We sent it to {{phone}}.',
    label: '6-digit code',
    resend: 'Resend code',
    resendIn: 'Resend code in {{time}}',
    resent: 'New code sent',
  },
  profile: {
    title: "What's your name?",
    reason: 'Your driver sees your first name at pickup.',
    firstName: 'First name',
    firstNameMissing: 'Enter your first name.',
    referralCode: 'Referral code (optional)',
    referralHint: 'If a friend invited you, enter their code.',
    otherNumber: 'Use another number',
  },
};

export const fr: typeof en = {
  headline: 'Connaissez le prix avant de partir',
  pitch: 'Des chauffeurs vérifiés à toute heure. Payez en espèces, sans carte.',
  phone: 'Numéro de téléphone',
  chooseCountry: 'Choisissez votre pays',
  countryButton: 'Pays\u00a0: {{country}}, {{diallingCode}}',
  countries: {
    FR: 'France',
    BE: 'Belgique',
    DZ: 'Algérie',
    AO: 'Angola',
    SN: 'Sénégal',
    CI: 'Côte d’Ivoire',
    ML: 'Mali',
    MT: 'Malte',
  },
  demo: {
    signIn: 'Démo\u00a0: tout numéro de mobile convient.',
    rider: 'Numéro d’exemple',
    driver: 'Chauffeur démo',
    code: 'Démo\u00a0: aucun SMS n’est envoyé. Votre code est {{code}}.',
    fill: 'Utiliser',
  },
  code: {
    title: 'Saisissez votre code',
    sentTo: 'Nous l’avons envoyé au {{phone}}.',
    label: 'Code à 6 chiffres',
    resend: 'Renvoyer le code',
    resendIn: 'Renvoyer le code dans {{time}}',
    resent: 'Nouveau code envoyé',
  },
  profile: {
    title: 'Comment vous appelez-vous\u00a0?',
    reason: 'Votre chauffeur verra votre prénom à la prise en charge.',
    firstName: 'Prénom',
    firstNameMissing: 'Saisissez votre prénom.',
    referralCode: 'Code de parrainage (facultatif)',
    referralHint: 'Si un ami vous a invité, saisissez son code.',
    otherNumber: 'Utiliser un autre numéro',
  },
};
