import { randomUUID } from 'node:crypto';
import { formatDay } from '@corporate-car/domain/dates';
import {
  DOCUMENT_NAMES,
  DOCUMENT_TYPES,
  documentInput,
  documentName,
  kindOf,
  type Document,
  type DocumentType,
} from '@corporate-car/domain/documents';
import { MAX_DOCUMENTS_PER_OWNER } from '@corporate-car/domain/imports';
import { countBy, uniq } from 'es-toolkit';
import { bareWord } from '../../csv/table';
import { invalid, validated } from '../../errors';
import { documents, documentsOf, type DocumentRow } from '../../repositories/documents';
import { draftRow } from '../documents/documents';
import { documentsChanged } from '../documents/standings';
import { driversAmong, platesAmong } from './lookups';
import type { Importer } from './parts';

const ALSO_CALLED: Record<DocumentType, string[]> = {
  insurance: ['insurance policy'],
  diagnostic_card: ['inspection', 'MOT', 'TÜV'],
  registration: ['vehicle registration'],
  license: ['licence', 'driving license', 'driver license', 'driver’s license', 'driver’s licence'],
  other: [],
};
const TYPES = new Map(
  DOCUMENT_TYPES.flatMap((type) =>
    [type, DOCUMENT_NAMES[type], ...ALSO_CALLED[type]].map((name) => [bareWord(name), type]),
  ),
);

type Item = DocumentRow & Pick<Document, 'ownerId' | 'ownerName'>;
type Paper = Pick<Document, 'ownerId' | 'type' | 'title' | 'number' | 'validFrom' | 'expiresOn'>;

const identityOf = (paper: Paper): string =>
  `${paper.ownerId} ${kindOf(paper)} ${paper.expiresOn} ${paper.number.toLowerCase()}`;

const termOf = (paper: Paper): string =>
  `${paper.ownerId} ${kindOf(paper)} ${paper.validFrom} ${paper.number.toLowerCase()}`;

/** A row that shortens a term on file is a correction. Imported, it would be history while the mistake stayed watched. */
function requireNoCorrection(item: Item, onFile: Document | undefined): void {
  if (!onFile || item.expiresOn === null || item.expiresOn >= (onFile.expiresOn ?? '9')) return;
  const end = onFile.expiresOn ? `until ${formatDay(onFile.expiresOn)}` : 'with no expiry';
  throw invalid({
    expiresOn: `${documentName(item)} ${item.number} of ${item.ownerName} is on file from the same day, ${end}. If that is wrong, edit it under Documents.`,
  });
}

export const documentImporter: Importer<'documents', Item> = {
  kind: 'documents',
  dateColumns: ['issuedOn', 'validFrom', 'expiresOn'],
  amountColumns: [],
  ownerColumns: ['plate', 'driverEmail'],
  prepare: async (context, column, claims) => {
    const plates = await platesAmong(context, column('plate'));
    const drivers = await driversAmong(context, 'driverEmail', column('driverEmail'));
    const vehicleIds = uniq(column('plate')).flatMap((plate) => plates.find(plate)?.id ?? []);
    // What earlier steps saved counts as part of the file, so that where a step ends changes nothing.
    const filed = (await documentsOf(context, [...vehicleIds, ...drivers.ids])).filter(
      (each) => !claims.get(identityOf(each)),
    );
    const identities = new Set(filed.map(identityOf));
    const countOnFile = countBy(filed, (each) => each.ownerId);
    const watched = new Map(filed.filter((each) => each.watched).map((each) => [termOf(each), each]));

    function ownerOf(
      type: string | null,
      plate: string | null,
      email: string | null,
    ): Pick<Document, 'ownerType' | 'ownerId' | 'ownerName'> {
      if (type !== 'license' && (plate || !email)) {
        const vehicle = plates.require(plate);
        return { ownerType: 'vehicle', ownerId: vehicle.id, ownerName: vehicle.plate };
      }
      if (!email) throw invalid({ driverEmail: 'A licence needs its holder’s e-mail address.' });
      const driver = drivers.require(email);
      return { ownerType: 'driver', ownerId: driver.userId, ownerName: driver.displayName };
    }

    return {
      read: ({ line, text, day }) => {
        const type = TYPES.get(bareWord(text('type') ?? '')) ?? text('type');
        const { ownerName, ...owner } = ownerOf(type, text('plate'), text('driverEmail'));
        const dates = { issuedOn: day('issuedOn'), validFrom: day('validFrom'), expiresOn: day('expiresOn') };
        const draft = validated(documentInput, {
          ...owner,
          ...dates,
          type,
          title: text('title'),
          number: text('number'),
          renews: true,
        });
        const item = { ...draftRow(randomUUID(), draft), ownerId: owner.ownerId, ownerName };
        const identity = identityOf(item);
        const twin = claims.get(identity);
        if (twin || identities.has(identity))
          throw invalid({
            number: `${documentName(item)} ${item.number} of ${ownerName} is a duplicate of ${twin ? `line ${twin.line}` : 'a document on file'}.`,
          });
        requireNoCorrection(item, watched.get(termOf(item)));
        const count = (claims.get(item.ownerId)?.count ?? 0) + 1;
        if (count + (countOnFile[item.ownerId] ?? 0) > MAX_DOCUMENTS_PER_OWNER)
          throw invalid({
            [owner.ownerType === 'vehicle' ? 'plate' : 'driverEmail']:
              `${ownerName} would have more than ${MAX_DOCUMENTS_PER_OWNER} documents. Check this column, or leave out the oldest.`,
          });
        claims.set(item.ownerId, { line, count });
        claims.set(identity, { line });
        return item;
      },
      describe: (item) =>
        [
          item.ownerName,
          documentName(item),
          item.number,
          `from ${formatDay(item.validFrom)}`,
          item.expiresOn ? `expires ${formatDay(item.expiresOn)}` : 'no expiry',
        ].join(' · '),
      save: async (items) => {
        await documents.insertMany(
          context,
          items.map(({ ownerId, ownerName, ...row }) => row),
        );
        documentsChanged(
          context,
          items.map((item) => item.ownerId),
        );
      },
    };
  },
};
