export const en = {
  title: 'Map',
  recentre: 'Recentre the map',
  car: 'Car',
  unavailable: "The map can't be shown right now. Everything else still works.",
};

export const fr: typeof en = {
  title: 'Carte',
  recentre: 'Recentrer la carte',
  car: 'Voiture',
  unavailable: 'La carte ne peut pas s’afficher pour le moment. Tout le reste fonctionne.',
};
