export const en = {
  service: 'Your position is shared until you go offline.',
  channels: { offer: 'Ride requests', notice: 'Changes to your ride' },
  settings: 'Settings',
  stopped: 'You no longer receive requests. Open the app to see why.',
  waitingAnywhere: 'Waiting for requests. They ring in other apps too.',
  needsTap: 'Tap here so that requests can ring.',
  muted: {
    title: 'Requests will not ring in other apps',
    message: 'In Settings, open Notifications and allow all of them, with sound.',
  },
  foregroundOnly: {
    title: 'Keep the app open',
    message: 'Your position stops when you leave it. Check its access to location.',
  },
  unsent: {
    linkBack: 'The connection is back',
    send: 'Send',
    arrive: {
      title: 'Arrival not sent yet',
      waiting: 'The rider has not been told. You can still start the trip.',
      ask: 'Send your arrival, so that the rider is told.',
    },
    start: {
      title: 'Start not sent yet',
      waiting: 'Drive on: this phone has been metering since {{time}}.',
      ask: 'Send the start of the trip. Nothing driven is lost.',
    },
    end: { ask: 'Send the end of the trip. Until then you get no requests, and the rider cannot book.' },
  },
  shown: 'Without signal, your screen showed {{amount}}.',
  expected: {
    title: 'Your driver should be arriving about now',
    body: '{{car}}. This is an estimate: open the app to see the car.',
  },
};

export const fr: typeof en = {
  service: 'Votre position est partagée tant que vous êtes en ligne.',
  channels: { offer: 'Demandes de course', notice: 'Changements sur votre course' },
  settings: 'Réglages',
  stopped: 'Vous ne recevez plus de demandes. Ouvrez l’appli pour savoir pourquoi.',
  waitingAnywhere: 'En attente de demandes. Elles sonnent aussi hors de l’appli.',
  needsTap: 'Touchez ici pour que les demandes sonnent.',
  muted: {
    title: 'Les demandes ne sonneront pas hors de l’appli',
    message: 'Dans Réglages, ouvrez Notifications et autorisez-les toutes, avec le son.',
  },
  foregroundOnly: {
    title: 'Gardez l’appli ouverte',
    message: 'Votre position s’arrête quand vous la quittez. Vérifiez son accès à la localisation.',
  },
  unsent: {
    linkBack: 'La connexion est revenue',
    send: 'Envoyer',
    arrive: {
      title: 'Arrivée non envoyée',
      waiting: 'Le passager n’est pas prévenu. Vous pouvez quand même démarrer.',
      ask: 'Envoyez votre arrivée pour prévenir le passager.',
    },
    start: {
      title: 'Départ non envoyé',
      waiting: 'Roulez\u00a0: ce téléphone compte la course depuis {{time}}.',
      ask: 'Envoyez le départ de la course. Le trajet déjà fait est compté.',
    },
    end: {
      ask: 'Envoyez la fin de la course. D’ici là, vous ne recevez pas de demandes et le passager ne peut pas réserver.',
    },
  },
  shown: 'Sans réseau, votre écran indiquait {{amount}}.',
  expected: {
    title: 'Votre chauffeur devrait arriver maintenant',
    body: '{{car}}. C’est une estimation\u00a0: ouvrez l’appli pour voir la voiture.',
  },
};
