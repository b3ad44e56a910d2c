import { formatDay } from '@corporate-car/domain/dates';
import type { ServiceRequest } from '@corporate-car/domain/serviceRequests';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { DetailLine } from '../../components/RecordCard';
import { StatusTag, toneOf } from '../../components/Tag';
import { Hint, Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { go } from '../../navigation/go';
import { RADIUS, useTheme, type Tone } from '../../theme';
import { beginningOf, outlookOf, shownStatus, whoseVisit } from './words';

function FactBox({ label, value, tone }: { label: string; value: string; tone: Tone }): ReactNode {
  return (
    <Column
      gap={0}
      style={{
        flexGrow: 1,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: RADIUS.row,
        backgroundColor: useTheme().tones[tone].wash,
      }}
    >
      <Text type="tag" tone={tone}>
        {label}
      </Text>
      <Text type="label">{value}</Text>
    </Column>
  );
}

/** `whole` is for the request's own screens, where it shows all of its text and leads nowhere. */
export function VisitCard({ request, whole }: { request: ServiceRequest; whole?: boolean }): ReactNode {
  const [account, now] = [useAccount(), useNow()];
  const { id, costMinor } = request;
  const beginsAt = beginningOf(request);
  const status = shownStatus(request, now);
  const day = request.completedOn ?? (beginsAt ? account.dayOf(beginsAt) : request.preferredDate);
  return (
    <Card stripe={toneOf(status)} onPress={whole ? undefined : () => go('Request', { id })}>
      <Row wrap spread>
        <StatusTag status={status} />
        <Hint>{`#${request.number} · ${sentenceCase(request.type)}`}</Hint>
      </Row>
      <Text type="name" numberOfLines={whole ? undefined : 2}>
        {request.description}
      </Text>
      <Column gap={3}>
        <DetailLine line={['car-outline', `${request.plate} · ${whoseVisit(request)}`]} />
        <DetailLine line={['location-outline', request.workshop]} />
        <DetailLine line={outlookOf(request, account, now)} />
      </Column>
      <Row wrap>
        <FactBox
          label={beginsAt ? 'Date' : 'Preferred date'}
          value={formatDay(day, day.startsWith(account.today.slice(0, 4)) ? 'EEE d MMM' : undefined)}
          tone="brand"
        />
        {beginsAt && !request.completedOn && (
          <FactBox label={`Time${account.zoneNote}`} value={account.timeOf(beginsAt)} tone="violet" />
        )}
        {costMinor !== null && <FactBox label="Cost" value={account.money(costMinor)} tone="green" />}
      </Row>
    </Card>
  );
}
