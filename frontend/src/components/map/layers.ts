/** What is drawn over what. */
export const LAYERS = { rings: 1, device: 2, destination: 3, pickup: 4, car: 5 } as const;
