export const en = {
  title: 'Confirm with your bank',
  entryTitle: 'Add your card',
  why: {
    BOOK: 'Approve the hold on your bank’s page. We then look for your driver.',
    PAY: 'Approve the payment on your bank’s page, then come back here.',
    CONFIRM_CARD: 'Approve this card on your bank’s page, then come back here.',
    ENTER_CARD: 'Enter your card on our payment provider’s page. We never see its number.',
  },
  open: 'Open the bank’s page',
  openCardPage: 'Open the card page',
  checking: 'Checking the answer',
  noBrowser: 'The page could not be opened. Check that this phone has a browser.',
  declined: {
    title: 'Not approved',
    BOOK: 'No ride was requested, and nothing was charged. You can pay in cash or with another card.',
    PAY: 'This ride is still to be paid. Try again, or choose another way to pay.',
    CONFIRM_CARD: 'The card was not saved. Try again, or use another card.',
    ENTER_CARD: 'The card was not saved. Try again, or use another card.',
  },
  expired: { title: 'The page has expired', message: 'Go back to start again.' },
  priceChanged: 'The price changed meanwhile. Check it, then request again.',
  payAnotherWay: 'Pay another way',
  hold: {
    ahead: '{{amount}} will be held on your card. You pay only the fare.',
    refused: 'Your bank refused to hold {{amount}} on this card.',
    held: '{{amount}} is held on your card until the trip ends.',
    releasing: 'The {{amount}} hold on your card is being released.',
    released: 'The {{amount}} hold on your card is released. Your bank may take a few days to show it.',
    restReleased: 'The rest of the {{amount}} hold is released. Your bank may take a few days to show it.',
  },
  refunded: '{{amount}} was refunded to your card. Your bank may take a few days to show it.',
  refunding: 'A refund of {{amount}} is waiting for the bank’s confirmation.',
};

export const fr: typeof en = {
  title: 'Confirmez auprès de votre banque',
  entryTitle: 'Ajoutez votre carte',
  why: {
    BOOK: 'Validez la réservation du montant sur la page de votre banque. Nous chercherons ensuite votre chauffeur.',
    PAY: 'Validez le paiement sur la page de votre banque, puis revenez ici.',
    CONFIRM_CARD: 'Validez cette carte sur la page de votre banque, puis revenez ici.',
    ENTER_CARD: 'Saisissez votre carte chez notre prestataire de paiement. Nous ne voyons jamais son numéro.',
  },
  open: 'Ouvrir la page de la banque',
  openCardPage: 'Ouvrir la page de saisie',
  checking: 'Vérification en cours',
  noBrowser: 'La page n’a pas pu s’ouvrir. Vérifiez que ce téléphone a un navigateur.',
  declined: {
    title: 'Opération refusée',
    BOOK: 'Aucune course n’a été commandée et rien n’a été débité. Vous pouvez payer en espèces ou avec une autre carte.',
    PAY: 'Cette course reste à régler. Réessayez, ou choisissez un autre moyen de paiement.',
    CONFIRM_CARD: 'La carte n’a pas été enregistrée. Réessayez, ou utilisez-en une autre.',
    ENTER_CARD: 'La carte n’a pas été enregistrée. Réessayez, ou utilisez-en une autre.',
  },
  expired: { title: 'La page a expiré', message: 'Revenez en arrière pour recommencer.' },
  priceChanged: 'Le prix a changé entre-temps. Vérifiez-le, puis commandez à nouveau.',
  payAnotherWay: 'Payer autrement',
  hold: {
    ahead: 'Nous réservons {{amount}} sur votre carte. Seul le prix final est débité.',
    refused: 'Votre banque a refusé de réserver {{amount}} sur cette carte.',
    held: '{{amount}} sont réservés sur votre carte jusqu’à l’arrivée.',
    releasing: 'Les {{amount}} réservés sur votre carte vont être libérés.',
    released:
      'Les {{amount}} réservés sur votre carte sont libérés. Votre banque peut mettre quelques jours à l’afficher.',
    restReleased:
      'Le reste des {{amount}} réservés est libéré. Votre banque peut mettre quelques jours à l’afficher.',
  },
  refunded:
    'Remboursement de {{amount}} effectué sur votre carte. Votre banque peut mettre quelques jours à l’afficher.',
  refunding: 'Un remboursement de {{amount}} attend la confirmation de la banque.',
};
