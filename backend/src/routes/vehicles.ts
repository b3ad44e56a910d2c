import { importEndpoints } from '@corporate-car/domain/imports';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import { vehicleEndpoints as api } from '@corporate-car/domain/vehicles';
import { csvDownload } from '../controllers/downloads';
import { exportVehicles } from '../services/exports';
import { importWith } from '../services/imports/importer';
import { vehicleImporter } from '../services/imports/vehicles';
import { RESUMED } from '../services/shared/attempts';
import * as vehicles from '../services/vehicles';
import { rawRoute, route } from './route';

export const vehicleRoutes = [
  route(api.list, FLEET, vehicles.listVehicles),
  rawRoute(api.export, MANAGERS, csvDownload('vehicles', exportVehicles)),
  route(importEndpoints.vehicles, MANAGERS, importWith(vehicleImporter), { ownTransactions: true, recall: RESUMED }),
  route(api.get, FLEET, vehicles.getVehicle),
  route(api.create, MANAGERS, vehicles.createVehicle),
  route(api.update, MANAGERS, vehicles.updateVehicle),
  route(api.use, MANAGERS, vehicles.getVehicleUse),
  route(api.remove, MANAGERS, vehicles.removeVehicle),
];
