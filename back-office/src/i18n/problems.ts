export const en = {
  problems: {
    noAnswer: 'The server did not answer. Check the connection and try again.',
    server: 'The server has a problem. Try again shortly.',
    token: 'This is not the operations token.',
    notFound: 'Nothing was found at this address.',
    required: 'Fill this in.',
    chooseOne: 'Choose at least one.',
    invalid: 'This cannot be read. Check it.',
    tooLong: 'At most {{value}} characters.',
    atLeast: 'At least {{value}}.',
    above: 'Must be above {{value}}.',
    atMost: 'At most {{value}}.',
    whole: 'Write a whole number.',
    notNumber: 'Write digits only, with no unit, like 12.5 or 12,5.',
    manyMarks: 'Use one comma or point at most, and only for decimals.',
    ambiguous: 'This could mean {{whole}} or {{fraction}}. Write the one that you mean.',
    future: 'This date is in the future.',
    phone: 'Write a mobile number of a served country, with its code, like +221 77 123 45 67.',
    cityId: 'Use lower-case letters, digits and hyphens, starting with a letter.',
    editedMeanwhile:
      'Nothing was saved, because this was changed meanwhile. It now shows those changes along with yours. Check it, then save again.',
    rideMovedOn: 'The ride has changed since this opened, perhaps by your last try. Go back and check it.',
    balanceChanged:
      'Nothing was recorded, because the balance has changed since this opened. This sum may be recorded already: check the last settlement, then go back.',
    tooMuchCash: 'That is too far above the bill.',
  },
};

export const fr: typeof en = {
  problems: {
    noAnswer: 'Le serveur n’a pas répondu. Vérifiez la connexion et réessayez.',
    server: 'Le serveur rencontre un problème. Réessayez dans un instant.',
    token: 'Ce n’est pas le jeton d’exploitation.',
    notFound: 'Rien n’a été trouvé à cette adresse.',
    required: 'Remplissez ce champ.',
    chooseOne: 'Cochez au moins une case.',
    invalid: 'Cette valeur est illisible. Vérifiez-la.',
    tooLong: '{{value}} caractères au plus.',
    atLeast: 'Au moins {{value}}.',
    above: 'Doit être supérieur à {{value}}.',
    atMost: 'Au plus {{value}}.',
    whole: 'Saisissez un nombre entier.',
    notNumber: 'Saisissez des chiffres, sans unité, comme 12,5.',
    manyMarks: 'Une seule virgule ou un seul point, et seulement pour les décimales.',
    ambiguous: 'Cela peut vouloir dire {{whole}} ou {{fraction}}. Saisissez l’un des deux.',
    future: 'Cette date est dans le futur.',
    phone: 'Saisissez un mobile d’un pays desservi, avec son indicatif, comme +221 77 123 45 67.',
    cityId: 'Utilisez des minuscules, des chiffres et des tirets, en commençant par une lettre.',
    editedMeanwhile:
      'Rien n’a été enregistré\u00a0: cette fiche a été modifiée entre-temps. Elle montre maintenant ces changements avec les vôtres. Vérifiez, puis enregistrez à nouveau.',
    rideMovedOn: 'La course a changé entre-temps, peut-être par votre dernier essai. Revenez la vérifier.',
    balanceChanged:
      'Rien n’a été enregistré\u00a0: le solde a changé entre-temps. Cette somme est peut-être déjà notée. Vérifiez le dernier règlement, puis revenez au solde.',
    tooMuchCash: 'Ce montant dépasse trop la facture.',
  },
};
