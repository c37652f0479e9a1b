import type { Vehicle } from '@ride-hailing/domain/api/drivers';
import type { Language } from '@ride-hailing/domain/vocabulary';

const TITLES = {
  ACCEPTED: { fr: 'Chauffeur en route', en: 'Your driver is on the way' },
  ARRIVED: { fr: 'Votre chauffeur est là', en: 'Your driver is here' },
  COMPLETED: { fr: 'Course terminée', en: 'Trip ended' },
  NO_DRIVER: { fr: 'Aucun chauffeur disponible', en: 'No driver available' },
  CANCELLED: { fr: 'Course annulée', en: 'Ride cancelled' },
  OFFER: { fr: 'Nouvelle demande de course', en: 'New ride request' },
  DESTINATION_CHANGED: { fr: 'Nouvelle destination', en: 'New destination' },
} satisfies Record<string, Record<Language, string>>;

export type Alert = keyof typeof TITLES;

export function titleOf(alert: Alert, language: Language): string {
  return TITLES[alert][language];
}

export function describeCar({ model, colour, plate }: Vehicle): string {
  return `${model}, ${colour}, ${plate}`;
}
