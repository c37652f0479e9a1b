import type { AreasContext } from '../areas/context';

export type EarningsContext = Pick<AreasContext, 'db' | 'clock' | 'cities'>;
