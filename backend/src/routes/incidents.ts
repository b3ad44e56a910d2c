import { incidentEndpoints as api } from '@corporate-car/domain/incidents';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import * as incidents from '../services/incidents';
import { route } from './route';

export const incidentRoutes = [
  route(api.list, FLEET, incidents.listIncidents),
  route(api.get, FLEET, incidents.getIncident),
  route(api.create, FLEET, incidents.reportIncident),
  route(api.correct, FLEET, incidents.correctIncident),
  route(api.addPhoto, FLEET, incidents.addIncidentPhoto),
  route(api.update, MANAGERS, incidents.updateIncident),
];
