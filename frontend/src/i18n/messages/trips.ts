export const en = {
  title: 'Trips',
  emptyTitle: 'No trips yet',
  emptyMessage: 'Your past trips and receipts will appear here.',
  book: 'Book a ride',
  refresh: 'Refresh',
  noCharge: 'No charge',
  status: {
    ACTIVE: 'Under way',
    COMPLETED: 'Completed',
    CANCELLED: 'Cancelled',
    NO_DRIVER: 'No driver',
    UNPAID: 'Unpaid',
    DISPUTED: 'Disputed',
  },
  detail: {
    title: 'Trip',
    bookAgain: 'Book this trip again',
    rating_one: 'You gave {{count}} star',
    rating_other: 'You gave {{count}} stars',
    delete: 'Delete trip',
    deleteQuestion: 'Delete this trip?',
    deleteMessage: 'It leaves your history for good. Its payment and any amount due stay as they are.',
    deleted: 'Trip deleted',
  },
};

export const fr: typeof en = {
  title: 'Trajets',
  emptyTitle: 'Aucun trajet',
  emptyMessage: 'Vos trajets et vos reçus apparaîtront ici.',
  book: 'Commander une course',
  refresh: 'Actualiser',
  noCharge: 'Sans frais',
  status: {
    ACTIVE: 'En cours',
    COMPLETED: 'Terminé',
    CANCELLED: 'Annulé',
    NO_DRIVER: 'Aucun chauffeur',
    UNPAID: 'Impayé',
    DISPUTED: 'Contesté',
  },
  detail: {
    title: 'Trajet',
    bookAgain: 'Refaire ce trajet',
    rating_one: 'Vous avez donné {{count}} étoile',
    rating_other: 'Vous avez donné {{count}} étoiles',
    delete: 'Supprimer le trajet',
    deleteQuestion: 'Supprimer ce trajet\u00a0?',
    deleteMessage:
      'Il sera définitivement retiré de votre historique. Son paiement et un éventuel montant dû restent inchangés.',
    deleted: 'Trajet supprimé',
  },
};
