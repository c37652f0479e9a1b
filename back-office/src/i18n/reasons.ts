import type { StaffReason } from '@ride-hailing/domain/reasons';

/** A text can name any field of its reason. */
type Texts = { reasons: Record<StaffReason['type'], string> };

export const en: Texts = {
  reasons: {
    NOT_A_MULTIPLE: 'Must be a multiple of {{step}} in this currency.',
    NOT_ABOVE_ZERO: 'Must be above 0.',
    NOT_A_MOBILE_NUMBER: 'Write a mobile number with its country code, like +221 77 123 45 67.',
    UNKNOWN_CITY: 'This city does not exist.',
    CITY_EXISTS: 'Another city has this identifier.',
    UNKNOWN_COUNTRY: 'Write a country’s two-letter code, like SN.',
    UNKNOWN_TIME_ZONE: 'Choose a time zone, like Africa/Dakar.',
    LVC_OUTSIDE_BELGIUM: 'LVC exists only in Belgium.',
    COUNTRY_WITHOUT_CARDS: 'Cards are accepted only in France, Belgium and Malta.',
    CURRENCY_IN_USE: 'The currency cannot change once the city has fares.',
    KIND_UNPRICED: 'Save a {{kind}} fare first.',
    RATE_TOO_FINE: 'The commission takes two decimals at most.',
    MINIMUM_ABOVE_RANGE: 'The rounded price range would end below this minimum. Raise or round it.',
    ZONE_OUTSIDE_CITY: 'This zone is outside the city. Are latitude and longitude swapped?',
    DRIVER_EXISTS: 'A driver already has this number. Look for it in the list.',
    NEEDED_TO_VERIFY: 'This date is needed to verify a driver.',
    KIND_NOT_OFFERED: '{{kind}} is not offered in this city.',
    NOT_A_PICTURE: 'This file is not a picture. Choose a JPEG, PNG or WebP.',
    PICTURE_TOO_LARGE: 'Choose a picture of at most {{mostPx}} pixels a side.',
    KEY_REUSED: 'Your earlier try was recorded, with its own amount. Go back and check the balance.',
    NOTHING_TO_PAY: 'This ride has nothing to pay.',
    NO_CASH_TO_CORRECT: 'Only a completed trip has cash to correct.',
    PAYMENT_PENDING: 'Wait for the card’s outcome.',
    DEBT_CARRIED: 'This debt has moved to the rider’s next ride. Decide it there.',
    RIDER_DELETED: 'The rider has deleted their account.',
  },
};

export const fr: Texts = {
  reasons: {
    NOT_A_MULTIPLE: 'Doit être un multiple de {{step}} dans cette devise.',
    NOT_ABOVE_ZERO: 'Doit être supérieur à 0.',
    NOT_A_MOBILE_NUMBER: 'Saisissez un mobile avec son indicatif, comme +221 77 123 45 67.',
    UNKNOWN_CITY: 'Cette ville n’existe pas.',
    CITY_EXISTS: 'Une autre ville a cet identifiant.',
    UNKNOWN_COUNTRY: 'Saisissez le code à deux lettres d’un pays, comme SN.',
    UNKNOWN_TIME_ZONE: 'Choisissez un fuseau horaire, comme Africa/Dakar.',
    LVC_OUTSIDE_BELGIUM: 'Le service LVC n’existe qu’en Belgique.',
    COUNTRY_WITHOUT_CARDS: 'Les cartes ne sont acceptées qu’en France, en Belgique et à Malte.',
    CURRENCY_IN_USE: 'La devise ne change plus une fois les tarifs saisis.',
    KIND_UNPRICED: 'Enregistrez d’abord un tarif {{kind}}.',
    RATE_TOO_FINE: 'La commission prend deux décimales au plus.',
    MINIMUM_ABOVE_RANGE: 'La fourchette arrondie finirait sous ce minimum. Augmentez-le ou arrondissez-le.',
    ZONE_OUTSIDE_CITY: 'Cette zone est hors de la ville. Latitude et longitude sont-elles inversées ?',
    DRIVER_EXISTS: 'Un chauffeur a déjà ce numéro. Cherchez-le dans la liste.',
    NEEDED_TO_VERIFY: 'Cette date est requise pour vérifier un chauffeur.',
    KIND_NOT_OFFERED: 'Le service {{kind}} n’est pas proposé dans cette ville.',
    NOT_A_PICTURE: 'Ce fichier n’est pas une image. Choisissez un JPEG, un PNG ou un WebP.',
    PICTURE_TOO_LARGE: 'Choisissez une image de {{mostPx}} pixels de côté au plus.',
    KEY_REUSED: 'Votre essai précédent a été enregistré, avec son propre montant. Revenez vérifier le solde.',
    NOTHING_TO_PAY: 'Il n’y a rien à payer pour cette course.',
    NO_CASH_TO_CORRECT: 'Seule une course terminée a des espèces à corriger.',
    PAYMENT_PENDING: 'Attendez le résultat de la carte.',
    DEBT_CARRIED: 'Cette dette est passée sur la course suivante du passager. Traitez-la sur cette course.',
    RIDER_DELETED: 'Le passager a supprimé son compte.',
  },
};
