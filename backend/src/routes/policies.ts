import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import { policyEndpoints as api } from '@corporate-car/domain/policies';
import * as policies from '../services/policies';
import { route } from './route';

export const policyRoutes = [
  route(api.list, FLEET, policies.listPolicies),
  route(api.get, FLEET, policies.getPolicy),
  route(api.ack, FLEET, policies.acknowledgePolicy),
  route(api.acks, MANAGERS, policies.listAcks),
  route(api.create, MANAGERS, policies.createPolicy),
  route(api.update, MANAGERS, policies.updatePolicy, { long: true }),
  route(api.remove, MANAGERS, policies.removePolicy),
  route(api.publish, MANAGERS, policies.publishPolicy, { long: true }),
  route(api.archive, MANAGERS, policies.archivePolicy, { long: true }),
];
