import { fineEndpoints as api } from '@corporate-car/domain/fines';
import { importEndpoints } from '@corporate-car/domain/imports';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import * as fines from '../services/fines/fines';
import * as payments from '../services/fines/payments';
import { fineImporter } from '../services/imports/fines';
import { importWith } from '../services/imports/importer';
import { RESUMED } from '../services/shared/attempts';
import { route } from './route';

export const fineRoutes = [
  route(api.list, FLEET, fines.listFines),
  route(importEndpoints.fines, MANAGERS, importWith(fineImporter), { ownTransactions: true, recall: RESUMED }),
  route(api.get, FLEET, fines.getFine),
  route(api.create, MANAGERS, fines.createFine),
  route(api.update, MANAGERS, fines.updateFine),
  route(api.remove, MANAGERS, fines.removeFine),
  route(api.markPaid, FLEET, payments.markPaid),
  route(api.correctPayment, FLEET, payments.correctPayment),
  route(api.dispute, FLEET, payments.dispute),
  route(api.confirm, MANAGERS, payments.confirmPayment),
  route(api.reopen, MANAGERS, payments.reopen),
];
