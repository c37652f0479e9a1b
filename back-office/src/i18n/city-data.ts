export const en = {
  cityData: {
    title: 'Streets and addresses',
    byRoad: 'Routes by road',
    approximate: 'Approximate routes',
    bareLead:
      'Riders can search only towns and well-known places, and prices rest on the straight line. Import the city’s streets before you take real fares.',
    streets: 'Streets',
    houses: 'House numbers',
    data: 'Data',
    file: 'File',
    importedAt: 'Imported',
    unknown: 'Not recorded',
    none: 'Nothing imported yet.',
    kinds: { EXTRACT: 'Roads, map and places', LIST: 'List of places', TRIPS: 'Past trips' },
    addExtract: 'To load streets, roads and the map from OpenStreetMap',
    renewExtract: 'To bring the streets up to date',
    addAddresses: 'To load the official addresses',
    howToRun:
      'Run a command on the server, as the server’s user; with several nodes, on each. It downloads the file that it names, and needs no restart.',
    ignored: 'This demo runs in memory and ignores imports.',
    copy: 'Copy',
    copied: 'Command copied.',
    copyByHand: 'The command is selected. Copy it with your keyboard.',
  },
};

export const fr: typeof en = {
  cityData: {
    title: 'Rues et adresses',
    byRoad: 'Itinéraires par la route',
    approximate: 'Itinéraires approximatifs',
    bareLead:
      'Les passagers ne trouvent que les villes et les lieux connus, et les prix reposent sur la ligne droite. Importez les rues avant les premières vraies courses.',
    streets: 'Rues',
    houses: 'Numéros',
    data: 'Données',
    file: 'Fichier',
    importedAt: 'Importé le',
    unknown: 'Non enregistré',
    none: 'Aucun import pour l’instant.',
    kinds: { EXTRACT: 'Routes, carte et lieux', LIST: 'Liste de lieux', TRIPS: 'Courses passées' },
    addExtract: 'Pour charger les rues, les routes et la carte d’OpenStreetMap',
    renewExtract: 'Pour mettre les rues à jour',
    addAddresses: 'Pour charger les adresses officielles',
    howToRun:
      'Lancez la commande sur le serveur, avec son utilisateur\u00a0; s’il y a plusieurs nœuds, sur chacun. Elle télécharge le fichier indiqué, sans redémarrage.',
    ignored: 'Cette démo tourne en mémoire et ignore les imports.',
    copy: 'Copier',
    copied: 'Commande copiée.',
    copyByHand: 'La commande est sélectionnée. Copiez-la au clavier.',
  },
};
