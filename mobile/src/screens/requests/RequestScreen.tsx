import { formatDay } from '@corporate-car/domain/dates';
import {
  partsIn,
  serviceRequestEndpoints,
  type ServiceRequest,
  type ServiceRequestDetail,
} from '@corporate-car/domain/serviceRequests';
import { kilometres } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Banner } from '../../components/Banner';
import { Call } from '../../components/Calls';
import { Card, Section } from '../../components/Card';
import { Composer } from '../../components/Composer';
import { Facts } from '../../components/Facts';
import { Field } from '../../components/form/Field';
import { Split } from '../../components/Layout';
import { Attachment, Attachments } from '../../components/media/Attachments';
import { PhotosToFollow, Queued } from '../../components/Queued';
import { DetailLine } from '../../components/RecordCard';
import { PendingScreen, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { useAccount, type AccountView } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useQueued } from '../../hooks/useQueued';
import { useSeen } from '../../hooks/useSeen';
import { go, useParams } from '../../navigation/go';
import { readingRemark } from '../maintenance/unusualReading';
import { RequestActions } from './RequestActions';
import { Tracker } from './Tracker';
import { VisitCard } from './VisitCard';
import { describeDuration, describeStep, shownStatus } from './words';

function whatHappensNext(request: ServiceRequest, { when, zoneNote }: AccountView, now: number): string {
  const { slotAt, workshop, askedDate, misfit } = request;
  const status = shownStatus(request, now);
  if (status === 'cancelled') return 'This request was cancelled.';
  if (status === 'done') return 'The work is done, and the car is ready.';
  if (status === 'in_progress') return 'The workshop has the car.';
  if (status === 'late') return 'The car is not ready yet. Next, a manager asks the workshop for a new time.';
  if (!slotAt) return 'Next, a manager books a visit.';
  if (status === 'slot_passed') return 'The slot has passed. Next, a manager starts, moves or cancels the visit.';
  if (askedDate || misfit) return 'Next, a manager looks for another time. Until then the slot stands.';
  return `Next, the car goes to ${workshop ?? 'the workshop'} on ${when(slotAt)}${zoneNote}.`;
}

function HeldReading({ reading }: { reading: ServiceRequestDetail['reading'] }): ReactNode {
  if (reading?.status !== 'held') return null;
  return (
    <Banner
      tone="caution"
      icon="speedometer"
      title={`${kilometres(reading.km)} is held`}
      text={readingRemark('held')}
    />
  );
}

function Comments({ id }: { id: string }): ReactNode {
  const queued = useQueued('comment').filter(({ args }) => args.id === id);
  return (
    <>
      {queued.map((item) => (
        <Queued key={item.clientId} item={item} inPlace />
      ))}
      <Composer kind="comment" id={id} />
    </>
  );
}

export function RequestScreen(): ReactNode {
  const [{ id }] = useParams('Request');
  const [account, now] = [useAccount(), useNow()];
  const reading = useRead(serviceRequestEndpoints.get, { id });
  useSeen(`/service-requests/${id}`);
  const request = reading.data;
  if (!request) return <PendingScreen title="Request" reading={reading} />;

  const timeline = (
    <Timeline entries={request.timeline} describe={(entry) => describeStep(entry, account)}>
      {partsIn(request, account.user).participant && <Comments id={id} />}
    </Timeline>
  );
  return (
    <Screen title={`Request #${request.number}`} width="page" reload={reading.reload}>
      <Split side={timeline}>
        <VisitCard request={request} whole />
        {request.warnings.map((warning) => (
          <Banner key={warning} tone="caution" icon="document-text" title={warning} />
        ))}
        <HeldReading reading={request.reading} />
        <HeldReading reading={request.workReading} />
        <Card style={{ gap: 14 }}>
          <Tracker status={request.status} />
          <Text>{whatHappensNext(request, account, now)}</Text>
          <DetailLine line={['chatbox-ellipses-outline', request.note]} />
          <RequestActions request={request} />
        </Card>
        {request.workshop && (request.workshopAddress || request.workshopPhone) ? (
          <Section icon="storefront" title={request.workshop} subtitle={request.workshopAddress}>
            <Call who="workshop" phone={request.workshopPhone} />
          </Section>
        ) : null}
        <PhotosToFollow recordId={id} />
        <Section
          icon="information-circle"
          title="Details"
          action={account.manager && { label: 'Open vehicle', onPress: () => go('Vehicle', { id: request.vehicleId }) }}
        >
          <Facts
            facts={{
              Odometer: kilometres(request.odometerKm),
              'Odometer when done': request.workReading && kilometres(request.workReading.km),
              'Preferred date': formatDay(request.preferredDate),
              Duration: request.durationMin !== null && describeDuration(request.durationMin),
            }}
          />
          <Attachments files={request.photoPaths} />
          {request.invoicePath && (
            <Field label="Invoice">
              <Attachment file={request.invoicePath} label="Invoice" />
            </Field>
          )}
        </Section>
      </Split>
    </Screen>
  );
}
