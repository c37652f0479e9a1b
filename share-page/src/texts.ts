const en = {
  title: 'Shared trip',
  loading: 'Loading…',
  eta: 'Arriving in',
  stale: 'Updating location…',
  plate: 'Number plate',
  map: 'Map of the trip',
  ended: 'Trip ended',
  endedHint: 'This link no longer shows a position.',
};

const fr: typeof en = {
  title: 'Trajet partagé',
  loading: 'Chargement…',
  eta: 'Arrivée dans',
  stale: 'Mise à jour de la position…',
  plate: 'Immatriculation',
  map: 'Carte du trajet',
  ended: 'Trajet terminé',
  endedHint: 'Ce lien n’indique plus de position.',
};

/** The first of the browser's preferred languages that the page speaks. */
export const language = navigator.languages.find((tag) => /^(en|fr)\b/.test(tag))?.startsWith('fr')
  ? 'fr'
  : 'en';

export const texts = { en, fr }[language];
