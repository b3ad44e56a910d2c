import { csvHeader } from '@corporate-car/domain/csv';
import {
  IMPORT_COLUMNS,
  importEndpoints,
  importHeaders,
  type ImportColumn,
  type ImportKind,
  type ImportResult,
} from '@corporate-car/domain/imports';
import { counted } from '@corporate-car/domain/words';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { write } from '../../api/calls';
import { asFailure, isFinal, type Failure } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { Button, SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Filters } from '../../components/Chips';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Hint } from '../../components/Text';
import { WorkProgress } from '../../components/WorkProgress';
import { goBack, useParams } from '../../navigation/go';
import { forgetImport, noteImport, unfinishedImport, type SentImport } from '../../offline/sentImports';
import { pickCsv } from '../../services/csvFiles';
import { saveCsv } from '../../services/outside';
import { ImportReport } from './ImportReport';

interface Attempt extends SentImport {
  name: string;
  csv: string;
  result?: ImportResult;
  failure?: Failure;
  /** `asked` is an import, not a preview, whose answer the user has not had. Only repeating it tells what it did. */
  stage?: 'asked' | 'done';
}

function ColumnMapping({
  kind,
  attempt: { result, mapping },
  onChange,
}: {
  kind: ImportKind;
  attempt: Attempt;
  onChange: (mapping: Attempt['mapping']) => void;
}): ReactNode {
  const headers = (result?.headers ?? []).map((header, index) => ({ ...header, position: index + 1 }));
  const unknown = headers.filter(({ header, column, position }) => header && (!column || mapping[position]));
  const free = importHeaders(kind).filter((name) => !headers.some(({ column }) => column === name));
  if (unknown.length === 0) return null;
  return (
    <Section icon="git-merge" title="Unknown columns" subtitle="Say what each one means, or leave it out.">
      {unknown.map(({ header, column, position }) => (
        <Field key={position} label={header}>
          <Filters
            wrap
            label={header}
            choices={[
              { value: undefined, label: 'Leave out' },
              ...(column ? [column, ...free] : free).map((name) => ({ value: name, label: name })),
            ]}
            value={mapping[position]}
            onChange={(name) => onChange({ ...mapping, [position]: name })}
          />
        </Field>
      ))}
    </Section>
  );
}

export function ImportScreen(): ReactNode {
  const [{ kind }] = useParams('Import');
  const [attempt, setAttempt] = useState<Attempt>();
  const [doing, setDoing] = useState<'preview' | 'import'>();
  const columns: readonly ImportColumn[] = IMPORT_COLUMNS[kind];
  const names = (required?: true): string =>
    columns
      .filter((column) => column.required === required)
      .map(({ name }) => name)
      .join(', ');

  async function send({ name, csv, key, dateOrder, mapping }: Attempt, dryRun: boolean): Promise<void> {
    const mapped = Object.entries(mapping)
      .flatMap(([position, column]) => (column ? `${position}:${column}` : []))
      .join();
    setDoing(dryRun ? 'preview' : 'import');
    if (!dryRun) await noteImport(kind, csv, { key, dateOrder, mapping });
    const outcome = await write(importEndpoints[kind], { csv, dateOrder, dryRun, columns: mapped }, { key }).then(
      (result): Partial<Attempt> => ({ result, stage: dryRun ? undefined : 'done' }),
      (error: unknown): Partial<Attempt> => {
        const failure = asFailure(error);
        return { failure, stage: dryRun || isFinal(failure) ? undefined : 'asked' };
      },
    );
    if (!dryRun && !outcome.stage) await forgetImport(kind, csv);
    setDoing(undefined);
    setAttempt({ name, csv, key, dateOrder, mapping, ...outcome });
  }

  const preview = (next: Omit<Attempt, 'key'>): Promise<void> => send({ ...next, key: randomUUID() }, true);

  async function choose(): Promise<void> {
    const file = await pickCsv();
    if (!file) return;
    const sent = await unfinishedImport(kind, file.csv);
    if (sent) setAttempt({ ...file, ...sent, stage: 'asked' });
    else await preview({ ...file, mapping: {} });
  }

  async function startAgain(given: Attempt): Promise<void> {
    await forgetImport(kind, given.csv);
    await preview(given);
  }

  const { result, failure, stage } = attempt ?? {};
  const done = stage === 'done';
  // Only a result that reaches the screen has been had, and its invite links only once they are downloaded.
  const finishedFile = done && result?.invites.length === 0 ? attempt?.csv : undefined;
  useEffect(() => void (finishedFile && forgetImport(kind, finishedFile)), [kind, finishedFile]);

  if (attempt && doing === 'import') {
    return (
      <Screen title={`Import ${kind}`}>
        <Section icon="cloud-upload" title={`Importing ${attempt.name}…`} subtitle="Stay here to see the result.">
          <WorkProgress name="import" doing="Rows done" />
        </Section>
      </Screen>
    );
  }
  if (attempt && failure && stage === 'asked') {
    return (
      <Screen title={`Import ${kind}`}>
        <Banner
          tone="bad"
          icon="cloud-offline"
          title={failure.message}
          text={`${attempt.name} may have been imported in part, or in full. Retry goes on from there, and shows the whole result.`}
        />
        <Button label="Retry" onPress={() => send(attempt, false)} />
      </Screen>
    );
  }
  if (attempt && stage === 'asked') {
    return (
      <Screen title={`Import ${kind}`}>
        <Banner
          tone="caution"
          icon="alert-circle"
          title={`${attempt.name} was sent before`}
          text="Finishing imports any rows that are left, and shows the whole result with its invite links. Nothing is imported twice."
        />
        <Button label="Finish import" onPress={() => send(attempt, false)} />
        <Button label="Preview as a new import" look="plain" onPress={() => startAgain(attempt)} />
      </Screen>
    );
  }
  const orderInDoubt = failure?.code === 'date_order_needed';
  return (
    <Screen title={`Import ${kind}`}>
      <Section
        icon="cloud-upload"
        title={attempt?.name ?? 'CSV file'}
        subtitle={done ? undefined : 'You see a preview before anything is saved.'}
      >
        {!attempt && (
          <Hint>{`Columns needed: ${names(true)}.\nAlso read: ${names()}.${kind === 'documents' ? '\nEach row needs a plate or, for a licence, a driverEmail.' : ''}`}</Hint>
        )}
        <Row wrap>
          <SmallButton
            label="Choose file"
            icon="folder-open-outline"
            look={attempt ? 'outline' : 'filled'}
            onPress={choose}
          />
          <SmallButton
            label="Download template"
            onPress={() => saveCsv(`${kind}-template.csv`, csvHeader(importHeaders(kind)))}
          />
        </Row>
        {doing && <WorkProgress name="import" doing="Rows checked" />}
      </Section>
      {attempt && !done && (
        <>
          {failure && !orderInDoubt && (
            <Banner tone="bad" icon="alert-circle" title={failure.message}>
              {!isFinal(failure) && <SmallButton label="Retry" onPress={() => preview(attempt)} />}
            </Banner>
          )}
          {(orderInDoubt || attempt.dateOrder) && (
            <Section icon="calendar" title="Which comes first in its dates?" subtitle={failure?.fields?.dateOrder}>
              <Filters
                wrap
                label="Date order"
                choices={[
                  { value: 'dmy', label: 'Day first' },
                  { value: 'mdy', label: 'Month first' },
                ]}
                value={attempt.dateOrder}
                onChange={(dateOrder) => preview({ ...attempt, dateOrder })}
              />
            </Section>
          )}
          {result && result.missingColumns.length > 0 && (
            <Banner tone="caution" icon="alert-circle" title={`No column for ${result.missingColumns.join(', ')}`} />
          )}
          <ColumnMapping kind={kind} attempt={attempt} onChange={(mapping) => preview({ ...attempt, mapping })} />
        </>
      )}
      {result && done && (
        <Banner tone="good" icon="checkmark-circle" title={`${counted(result.imported, 'row')} imported`} />
      )}
      {attempt && result && (
        <ImportReport result={result} done={done} onDownloaded={() => forgetImport(kind, attempt.csv)} />
      )}
      {attempt &&
        result &&
        !done &&
        (result.imported > 0 ? (
          <Button label={`Import ${counted(result.imported, 'row')}`} onPress={() => send(attempt, false)} />
        ) : (
          <Hint>There is no row to import.</Hint>
        ))}
      {done && <Button label="Done" onPress={goBack} />}
    </Screen>
  );
}
