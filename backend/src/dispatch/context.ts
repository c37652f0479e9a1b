import type { RidesContext } from '../rides/context';
import type { Matcher } from './matcher';

export interface DispatchContext extends RidesContext {
  matcher: Matcher;
}
