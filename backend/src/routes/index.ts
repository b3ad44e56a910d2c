import { healthEndpoint } from '@corporate-car/domain/health';
import { homeEndpoint } from '@corporate-car/domain/home';
import { mediaEndpoints } from '@corporate-car/domain/media';
import { FLEET } from '@corporate-car/domain/members';
import { mediaDownload } from '../controllers/media';
import { getHealth } from '../services/health';
import { getHome } from '../services/home';
import { storeUpload } from '../services/media/files';
import { asAnswered } from '../services/shared/attempts';
import { accountRoutes } from './accounts';
import { conversationRoutes } from './conversations';
import { documentRoutes } from './documents';
import { expenseRoutes } from './expenses';
import { fineRoutes } from './fines';
import { incidentRoutes } from './incidents';
import { maintenanceRoutes } from './maintenance';
import { memberRoutes } from './members';
import { notificationRoutes } from './notifications';
import { policyRoutes } from './policies';
import { ANYBODY, rawRoute, route, type Route } from './route';
import { serviceRequestRoutes } from './serviceRequests';
import { vehicleRoutes } from './vehicles';

/** The first match wins, so a literal path goes before one with `:id` in its place. */
export const ROUTES: Route[] = [
  ...serviceRequestRoutes,
  ...documentRoutes,
  route(homeEndpoint, FLEET, getHome),
  ...notificationRoutes,
  ...vehicleRoutes,
  ...maintenanceRoutes,
  ...expenseRoutes,
  ...fineRoutes,
  ...incidentRoutes,
  ...conversationRoutes,
  ...policyRoutes,
  ...memberRoutes,
  ...accountRoutes,
  route(mediaEndpoints.upload, FLEET, storeUpload, { ownTransactions: true, recall: asAnswered<{ path: string }>() }),
  rawRoute(mediaEndpoints.download, FLEET, mediaDownload),
  route(healthEndpoint, ANYBODY, getHealth),
];
