import { maintenancePlanEndpoints as plan } from '@corporate-car/domain/maintenancePlans';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import { odometerEndpoints as reading } from '@corporate-car/domain/odometer';
import * as odometer from '../services/maintenance/odometer';
import * as plans from '../services/maintenance/plans';
import { readingRecall } from '../services/recalls';
import { route } from './route';

export const maintenanceRoutes = [
  route(plan.list, FLEET, plans.listPlans),
  route(plan.get, FLEET, plans.getPlan),
  route(plan.create, MANAGERS, plans.createPlan),
  route(plan.apply, MANAGERS, plans.applyPlan, { ownTransactions: true }),
  route(plan.update, MANAGERS, plans.updatePlan),
  route(plan.remove, MANAGERS, plans.removePlan),

  route(reading.list, FLEET, odometer.listReadings),
  route(reading.log, FLEET, odometer.logReading, { recall: readingRecall }),
  route(reading.listHeld, MANAGERS, odometer.listHeldReadings),
  route(reading.get, FLEET, odometer.getReading),
  route(reading.update, FLEET, odometer.correctReading),
  route(reading.accept, MANAGERS, odometer.acceptReading),
  route(reading.void, MANAGERS, odometer.voidReading),
];
