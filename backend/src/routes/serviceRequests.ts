import { agendaEndpoint } from '@corporate-car/domain/agenda';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import { serviceRequestEndpoints as api } from '@corporate-car/domain/serviceRequests';
import { workshopEndpoints as workshop } from '@corporate-car/domain/workshops';
import { getAgenda } from '../services/serviceRequests/agenda';
import * as answers from '../services/serviceRequests/answers';
import * as booking from '../services/serviceRequests/booking';
import * as completion from '../services/serviceRequests/completion';
import * as progress from '../services/serviceRequests/progress';
import * as requests from '../services/serviceRequests/requests';
import * as workshops from '../services/workshops';
import { route } from './route';

export const serviceRequestRoutes = [
  route(api.list, FLEET, requests.listRequests),
  route(api.create, FLEET, requests.createRequest),
  route(api.get, FLEET, requests.getRequest),
  route(api.update, FLEET, requests.updateRequest),
  route(api.remove, FLEET, requests.removeRequest),
  route(api.addPhoto, FLEET, requests.addRequestPhoto),
  route(api.comment, FLEET, requests.comment),
  route(api.confirm, FLEET, answers.confirm),
  route(api.askToMove, FLEET, answers.askToMove),
  route(api.cancel, FLEET, answers.cancel),
  route(api.freeSlots, MANAGERS, booking.freeSlots),
  route(api.checkSlot, MANAGERS, booking.checkSlot),
  route(api.schedule, MANAGERS, booking.schedule),
  route(api.start, MANAGERS, progress.start),
  route(api.reportProgress, MANAGERS, progress.reportProgress),
  route(api.complete, MANAGERS, completion.complete),
  route(api.correctCost, MANAGERS, completion.correct),
  route(agendaEndpoint, MANAGERS, getAgenda),

  route(workshop.list, FLEET, workshops.listWorkshops),
  route(workshop.get, FLEET, workshops.getWorkshop),
  route(workshop.create, MANAGERS, workshops.createWorkshop),
  route(workshop.update, MANAGERS, workshops.updateWorkshop),
  route(workshop.remove, MANAGERS, workshops.removeWorkshop),
];
