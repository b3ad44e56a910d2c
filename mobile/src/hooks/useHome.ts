import { homeEndpoint, type Home } from '@corporate-car/domain/home';
import { useRead, type Reading } from '../api/reading';
import { useAccount } from './useAccount';

/** Also feeds the badges, the accident banner and the forms' defaults, so those work offline. */
export const useHome = (): Reading<Home> =>
  useRead(homeEndpoint, useAccount().user.role === 'support' ? null : undefined);
