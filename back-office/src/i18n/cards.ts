export const en = {
  charges: {
    title: 'Cards',
    lead: 'Card operations whose outcome has been unknown for over a minute. Most clear by themselves. For one that stays, look up its key in the card provider’s dashboard and record what it shows.',
    none: 'Every card operation has a known outcome.',
    ofRide: 'Card operations',
    call: 'Operation',
    key: 'Key',
    reference: 'Provider’s reference',
    resendsUntil: 'Not sent again after {{at}}',
    types: {
      HOLD: 'Hold',
      CAPTURE: 'Capture',
      CHARGE: 'Charge',
      RELEASE: 'Release',
      REFUND: 'Refund',
      SAVE_CARD: 'Saving a card',
      REMOVE_CARD: 'Removing a card',
    },
    states: {
      PENDING: 'Unknown',
      NEEDS_PAYER: 'Awaiting the rider',
      SUCCEEDED: 'Done',
      DECLINED: 'Declined',
      EXPIRED: 'Expired',
    },
    record: 'Record the outcome',
    consequence:
      'Record only what the provider’s dashboard shows. The books follow it, and a charge recorded as failed is asked of the rider again. This cannot be undone.',
    outcomes: { SUCCEEDED: 'It went through', DECLINED: 'It failed or is not there' },
    choose: 'Choose what the dashboard shows.',
    noteHint: 'Optional. Leave out personal details.',
    knownMeanwhile:
      'Nothing was recorded: the provider or a colleague has given the opposite outcome meanwhile. Go back and check it.',
  },
  hold: {
    title: 'Hold on the card',
    HELD: 'Still held',
    CAPTURED: 'Charged, and the rest released',
    RELEASED: 'Released',
  },
  refund: {
    open: 'Refund to the card',
    submit: 'Send the refund',
    consequence:
      'The money goes back to the rider’s card. Credit that this ride gave the rider is taken back first, the platform bears the rest, and the driver keeps their net. This cannot be undone.',
    most: 'Up to {{most}}. Lower it to refund a part.',
    done: '{{amount}} refunded.',
    asked: 'Refund of {{amount}} sent. The bank has not confirmed it yet.',
    declined: 'The provider declined this refund, and no money moved. Check its dashboard.',
    stale:
      'Nothing was sent, because the amount left to refund has changed. A colleague may have refunded it already. Go back and check it.',
    refunded: 'Refunded to the card',
    refunding: 'Refund awaiting the bank',
  },
};

export const fr: typeof en = {
  charges: {
    title: 'Cartes',
    lead: 'Opérations par carte dont l’issue est inconnue depuis plus d’une minute. La plupart se règlent seules. Sinon, cherchez la clé dans le tableau de bord du prestataire et notez ce qu’il indique.',
    none: 'L’issue de chaque opération par carte est connue.',
    ofRide: 'Opérations par carte',
    call: 'Opération',
    key: 'Clé',
    reference: 'Référence du prestataire',
    resendsUntil: 'Plus de renvoi après le {{at}}',
    types: {
      HOLD: 'Préautorisation',
      CAPTURE: 'Encaissement',
      CHARGE: 'Débit',
      RELEASE: 'Libération',
      REFUND: 'Remboursement',
      SAVE_CARD: 'Ajout d’une carte',
      REMOVE_CARD: 'Retrait d’une carte',
    },
    states: {
      PENDING: 'Issue inconnue',
      NEEDS_PAYER: 'Attend le passager',
      SUCCEEDED: 'Effectuée',
      DECLINED: 'Refusée',
      EXPIRED: 'Expirée',
    },
    record: 'Noter l’issue',
    consequence:
      'Ne notez que ce qu’indique le tableau de bord du prestataire. Les comptes suivent, et un débit noté en échec est redemandé au passager. C’est définitif.',
    outcomes: { SUCCEEDED: 'Elle a abouti', DECLINED: 'Elle a échoué ou n’y figure pas' },
    choose: 'Choisissez ce qu’indique le tableau de bord.',
    noteHint: 'Facultatif. Sans données personnelles.',
    knownMeanwhile:
      'Rien n’a été noté\u00a0: le prestataire ou un collègue a donné l’issue contraire entre-temps. Revenez la vérifier.',
  },
  hold: {
    title: 'Préautorisation',
    HELD: 'En cours',
    CAPTURED: 'Encaissée, le reste est libéré',
    RELEASED: 'Libérée',
  },
  refund: {
    open: 'Rembourser sur la carte',
    submit: 'Envoyer le remboursement',
    consequence:
      'L’argent revient sur la carte du passager. L’avoir né de cette course est repris d’abord, la plateforme supporte le reste et le chauffeur garde son net. C’est définitif.',
    most: 'Jusqu’à {{most}}. Baissez-le pour rembourser une partie.',
    done: 'Remboursement de {{amount}} effectué.',
    asked: 'Remboursement de {{amount}} envoyé. La banque ne l’a pas encore confirmé.',
    declined:
      'Le prestataire a refusé ce remboursement, et rien n’a été versé. Consultez son tableau de bord.',
    stale:
      'Rien n’a été envoyé\u00a0: le montant remboursable a changé. Un collègue a peut-être déjà remboursé. Revenez le vérifier.',
    refunded: 'Remboursé sur la carte',
    refunding: 'Remboursement en attente',
  },
};
