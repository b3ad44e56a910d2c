import { csvHeader, csvRows } from '@corporate-car/domain/csv';
import type { ImportResult } from '@corporate-car/domain/imports';
import { counted } from '@corporate-car/domain/words';
import { useState, type ReactNode } from 'react';
import { Button, SmallButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Text } from '../../components/Text';
import { saveCsv } from '../../services/outside';

const MOST_SHOWN = 100;

function Lines({ rows }: { rows: { line: number; text: string }[] }): ReactNode {
  return rows.map(({ line, text }) => (
    <Text key={line} type="small">
      <Text type="tag" muted>{`Line ${line}  `}</Text>
      {text}
    </Text>
  ));
}

export function ImportReport({
  result: { imported, preview, rejected, invites },
  done,
  onDownloaded,
}: {
  result: ImportResult;
  done: boolean;
  onDownloaded: () => Promise<void>;
}): ReactNode {
  const [shown, setShown] = useState(MOST_SHOWN);
  return (
    <>
      {rejected.length > 0 && (
        <Section
          icon="alert-circle"
          title={`${counted(rejected.length, 'row')} left out`}
          subtitle="Fix them in the file and import it again. Nothing is imported twice."
        >
          <Lines rows={rejected.slice(0, shown).map(({ line, message }) => ({ line, text: message }))} />
          {rejected.length > shown && (
            <Button label="Show more" look="plain" small onPress={() => setShown(shown + MOST_SHOWN)} />
          )}
        </Section>
      )}
      {!done && imported > 0 && (
        <Section
          icon="checkmark-circle"
          title={`${counted(imported, 'row')} ready`}
          subtitle={imported > preview.length ? `The first ${preview.length}, as they were read:` : undefined}
        >
          <Lines rows={preview} />
        </Section>
      )}
      {invites.length > 0 && (
        <Section
          icon="mail"
          title={`${counted(invites.length, 'driver')} invited`}
          subtitle="Send each their link. It works once, for 14 days; Members can make a new one."
        >
          <SmallButton
            label="Download invite links"
            icon="download-outline"
            onPress={async () => {
              await saveCsv(
                'invites.csv',
                csvHeader(['email', 'code', 'link']) +
                  csvRows(invites.map(({ email, inviteCode, inviteUrl }) => [email, inviteCode, inviteUrl])),
              );
              await onDownloaded();
            }}
          />
        </Section>
      )}
    </>
  );
}
