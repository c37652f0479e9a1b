import type { RefusalCode } from '@ride-hailing/domain/refusal';

/** What the server can refuse with, and the ways in which it can fail to answer. */
export type ErrorCode = RefusalCode | 'OFFLINE' | 'TIMEOUT' | 'UNKNOWN';

export const en: Record<ErrorCode, string> = {
  OFFLINE: 'No connection. Check your network and try again.',
  TIMEOUT: 'The connection is too slow. Try again.',
  UNKNOWN: 'Something went wrong. Try again.',

  INVALID_INPUT: 'Check what you entered and try again.',
  INVALID_PHONE: 'Enter a valid mobile number for this country.',
  WRONG_CODE: 'This code is wrong or has expired.',
  UNAUTHENTICATED: 'Your session has ended. Sign in again.',
  DRIVER_NOT_VERIFIED: 'Only verified drivers can do this.',
  NOT_FOUND: 'This is no longer available.',
  TOO_MANY_REQUESTS: 'Too many attempts. Wait a little and try again.',

  REFERRAL_CODE_NOT_FOUND: 'Code not found',
  OWN_REFERRAL_CODE: "You can't use your own code",
  REFERRAL_CLOSED: 'A referral code can be used once, before your first ride.',

  PICKUP_OUTSIDE_AREA: "We're not in this area yet",
  DESTINATION_OUTSIDE_AREA: 'Choose a destination in the same city as your pickup.',
  TRIP_TOO_SHORT: 'Your destination is too close to your pickup.',
  QUOTE_EXPIRED: 'This price has expired. Check the new one.',

  CARDS_NOT_ALLOWED: "Cards aren't accepted here. Pay in cash.",
  CARD_REFUSED: 'This card was refused. Try another one.',
  CARD_EXPIRED: 'This card has expired.',
  CARD_NEEDS_ACTION: 'Your bank asks you to confirm this.',
  BANK_UNAVAILABLE: 'The bank is not answering. Your card was not refused: try again in a moment.',
  CARD_IN_USE: 'This card is paying for your current ride.',
  CASH_IS_PERMANENT: "Cash can't be deleted.",
  CASH_REQUIRED: 'This ride must be paid in cash.',
  UNPAID_RIDE: 'Settle your unpaid ride first.',
  DEBT_ALREADY_CARRIED: 'You owe too much to carry this amount to your next ride.',
  CREDIT_TOO_LARGE: "That's too much to keep as credit. Give change.",
  BALANCE_CHANGED: 'This balance has changed.',
  DISPUTE_NOT_ALLOWED: 'You already have an open dispute, or this one was decided.',

  RIDE_ALREADY_ACTIVE: 'You already have a ride under way.',
  WRONG_RIDE_STATUS: "The ride has moved on, so this isn't possible now.",
  CANCELLATION_FEE_APPLIES: 'Cancelling now costs a fee.',
  TOO_EARLY_TO_CANCEL: 'You can cancel after waiting 5 minutes at the pickup.',
  NOT_AT_PICKUP: "Your car hasn't been at the pickup. Drive there and wait 5 minutes, or call the rider.",
  TOO_EARLY_TO_END: 'Only your driver can end the trip for now.',
  OFFER_GONE: 'This request is no longer available.',
  ONLINE_ELSEWHERE: 'You went online on another phone.',
  LOCATION_TOO_VAGUE: 'Your position is too vague. Turn on precise location, or move into the open.',

  EDITED_MEANWHILE: 'This was changed meanwhile. Try again.',
  INTERNAL_ERROR: 'Something went wrong on our side. Try again.',
  SMS_UNAVAILABLE: "We couldn't send the code. Try again shortly.",
  BUSY: 'Many people are booking right now. Try again in a moment.',
  SERVICE_UNAVAILABLE: 'The service is briefly unavailable. Try again shortly.',
};

export const fr: typeof en = {
  OFFLINE: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
  TIMEOUT: 'La connexion est trop lente. Réessayez.',
  UNKNOWN: 'Un problème est survenu. Réessayez.',

  INVALID_INPUT: 'Vérifiez votre saisie et réessayez.',
  INVALID_PHONE: 'Saisissez un numéro de mobile valide pour ce pays.',
  WRONG_CODE: 'Ce code est incorrect ou a expiré.',
  UNAUTHENTICATED: 'Votre session a pris fin. Reconnectez-vous.',
  DRIVER_NOT_VERIFIED: 'Cette action est réservée aux chauffeurs vérifiés.',
  NOT_FOUND: 'Cet élément n’est plus disponible.',
  TOO_MANY_REQUESTS: 'Trop de tentatives. Patientez un peu, puis réessayez.',

  REFERRAL_CODE_NOT_FOUND: 'Code introuvable',
  OWN_REFERRAL_CODE: 'Vous ne pouvez pas utiliser votre propre code',
  REFERRAL_CLOSED: 'Un code de parrainage s’utilise une seule fois, avant la première course.',

  PICKUP_OUTSIDE_AREA: 'Nous ne sommes pas encore dans cette zone',
  DESTINATION_OUTSIDE_AREA: 'Choisissez une destination dans la même ville que le départ.',
  TRIP_TOO_SHORT: 'La destination est trop proche du départ.',
  QUOTE_EXPIRED: 'Ce prix a expiré. Vérifiez le nouveau.',

  CARDS_NOT_ALLOWED: 'La carte n’est pas acceptée ici. Payez en espèces.',
  CARD_REFUSED: 'Cette carte a été refusée. Essayez-en une autre.',
  CARD_EXPIRED: 'Cette carte a expiré.',
  CARD_NEEDS_ACTION: 'Votre banque vous demande une confirmation.',
  BANK_UNAVAILABLE: 'La banque ne répond pas. Votre carte n’a pas été refusée. Réessayez dans un instant.',
  CARD_IN_USE: 'Cette carte sert à payer votre course en cours.',
  CASH_IS_PERMANENT: 'Le paiement en espèces ne peut pas être supprimé.',
  CASH_REQUIRED: 'Cette course doit être payée en espèces.',
  UNPAID_RIDE: 'Réglez d’abord votre course impayée.',
  DEBT_ALREADY_CARRIED: 'Votre dette est trop élevée pour reporter ce montant sur la prochaine course.',
  CREDIT_TOO_LARGE: 'C’est trop pour un avoir. Rendez la monnaie.',
  BALANCE_CHANGED: 'Ce solde a changé.',
  DISPUTE_NOT_ALLOWED: 'Une contestation est déjà en cours, ou celle-ci a été tranchée.',

  RIDE_ALREADY_ACTIVE: 'Vous avez déjà une course en cours.',
  WRONG_RIDE_STATUS: 'La course a changé d’étape, ce n’est plus possible.',
  CANCELLATION_FEE_APPLIES: 'Annuler maintenant entraîne des frais.',
  TOO_EARLY_TO_CANCEL: 'Vous pourrez annuler après 5 minutes d’attente au point de départ.',
  NOT_AT_PICKUP: 'Vous n’êtes pas allé au point de départ. Attendez-y 5 minutes, ou appelez le passager.',
  TOO_EARLY_TO_END: 'Pour l’instant, seul votre chauffeur peut terminer la course.',
  OFFER_GONE: 'Cette demande n’est plus disponible.',
  ONLINE_ELSEWHERE: 'Vous êtes en ligne sur un autre téléphone.',
  LOCATION_TOO_VAGUE:
    'Votre position est trop imprécise. Activez la position exacte, ou placez-vous à découvert.',

  EDITED_MEANWHILE: 'Cela a changé entre-temps. Réessayez.',
  INTERNAL_ERROR: 'Un problème est survenu de notre côté. Réessayez.',
  SMS_UNAVAILABLE: 'Le code n’a pas pu être envoyé. Réessayez dans un instant.',
  BUSY: 'Il y a beaucoup de demandes en ce moment. Réessayez dans un instant.',
  SERVICE_UNAVAILABLE: 'Le service est momentanément indisponible. Réessayez dans un instant.',
};
