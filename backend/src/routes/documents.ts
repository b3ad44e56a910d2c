import { companyEndpoints } from '@corporate-car/domain/companies';
import { documentEndpoints as api } from '@corporate-car/domain/documents';
import { importEndpoints } from '@corporate-car/domain/imports';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import { overviewEndpoint } from '@corporate-car/domain/standings';
import { csvDownload } from '../controllers/downloads';
import { changeSettings } from '../services/companies';
import * as documents from '../services/documents/documents';
import { renewDocument, renewDocuments } from '../services/documents/renewals';
import { getOverview } from '../services/documents/standings';
import { exportDocuments } from '../services/exports';
import { documentImporter } from '../services/imports/documents';
import { importWith } from '../services/imports/importer';
import { RESUMED } from '../services/shared/attempts';
import { rawRoute, route } from './route';

export const documentRoutes = [
  route(api.list, FLEET, documents.listDocuments),
  route(overviewEndpoint, FLEET, getOverview),
  route(api.glovebox, FLEET, documents.getGlovebox),
  rawRoute(api.export, MANAGERS, csvDownload('documents', exportDocuments)),
  route(importEndpoints.documents, MANAGERS, importWith(documentImporter), { ownTransactions: true, recall: RESUMED }),
  route(
    companyEndpoints.requireDocuments,
    MANAGERS,
    async (context, input) => void (await changeSettings(context, input)),
    { long: true },
  ),
  route(api.renewMany, MANAGERS, renewDocuments, { ownTransactions: true }),
  route(api.get, FLEET, documents.getDocument),
  route(api.create, FLEET, documents.createDocument),
  route(api.update, FLEET, documents.updateDocument),
  route(api.remove, FLEET, documents.removeDocument),
  route(api.renew, FLEET, renewDocument),
];
