import { DEFAULT_DURATION_MIN } from '@corporate-car/domain/booking';
import { formatDay, wallTime } from '@corporate-car/domain/dates';
import { MAX_PAGE_SIZE } from '@corporate-car/domain/endpoint';
import * as field from '@corporate-car/domain/fields';
import { serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import { workshopEndpoints, type Workshop } from '@corporate-car/domain/workshops';
import { pick, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRead } from '../../../api/reading';
import { Banner } from '../../../components/Banner';
import { Card, Section } from '../../../components/Card';
import { ChoiceField, ToggleField } from '../../../components/form/ChoiceFields';
import { WallTimeField } from '../../../components/form/DateFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextFields';
import { orBlank, useForm } from '../../../components/form/useForm';
import { Hairline } from '../../../components/Layout';
import { PendingScreen } from '../../../components/Screen';
import { PendingPart } from '../../../components/States';
import { useAccount } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import { describeDuration, headingOf } from '../words';
import { FreeSlots } from './FreeSlots';
import type { StepProps } from './RequestStepScreen';

const DURATIONS = [30, 60, 120, 240, 480];

function Booking({ request, workshops }: StepProps & { workshops: Workshop[] }): ReactNode {
  const { company, zoneNote } = useAccount();
  const { id } = request;
  const moving = request.slotAt !== null;
  const form = useForm({
    record: request,
    defaults: {
      workshopId: moving ? request.workshopId : orBlank(workshops[0]?.id),
      workshop: request.workshopId ? null : request.workshop,
      durationMin: request.durationMin ?? DEFAULT_DURATION_MIN,
      slotAt: request.slotAt && wallTime(request.slotAt, company.timeZone),
      overbook: false,
    },
    amend: 'again',
    save: async (values, { send, changes }) => {
      // A saved workshop and a typed one are two halves of one choice.
      const newPlace = ('workshopId' in changes || 'workshop' in changes) && pick(values, ['workshopId', 'workshop']);
      const booking = moving ? { ...changes, ...newPlace } : values;
      finish(moving ? 'Visit saved' : 'Visit booked', await send(serviceRequestEndpoints.schedule, { ...booking, id }));
    },
  });
  const { slotAt, overbook, ...place } = form.values;
  const check = useRead(
    serviceRequestEndpoints.checkSlot,
    slotAt && field.instantInput.safeParse(slotAt).success ? { id, slotAt, ...place } : null,
  );
  const clashes = check.data?.clashes ?? [];
  const title = moving ? 'Move visit' : 'Book visit';

  return (
    <FormScreen title={title} form={form} action={title}>
      <Section icon="storefront" {...headingOf(request)}>
        {workshops.length > 0 && (
          <ChoiceField
            {...form.field('workshopId', 'Workshop')}
            choices={[
              ...workshops.map((each) => ({ value: each.id, label: each.name })),
              { value: null, label: 'Other' },
            ]}
          />
        )}
        {!place.workshopId && <TextField {...form.field('workshop', 'Workshop name')} icon="storefront-outline" />}
        <ChoiceField
          {...form.field('durationMin', 'Duration')}
          choices={uniq([...DURATIONS, place.durationMin]).map((value) => ({
            value,
            label: describeDuration(value),
          }))}
        />
      </Section>
      <Section
        icon="calendar"
        title={`Free slots${zoneNote}`}
        subtitle={`The driver asked for ${formatDay(request.askedDate ?? request.preferredDate, 'EEEE d MMMM')}.`}
      >
        <FreeSlots query={{ id, ...place }} chosen={slotAt} onChoose={(wall) => form.set({ slotAt: wall })} />
        <Hairline />
        <WallTimeField {...form.field('slotAt', 'Slot')} />
      </Section>
      <PendingPart reading={check} name="The check for clashes and expiring documents" quiet />
      {clashes.map(({ kind, requestId, message, canOverbook }) => (
        <Banner
          key={kind + requestId}
          tone={canOverbook ? 'caution' : 'bad'}
          icon="git-compare"
          title="Clash"
          text={message}
          onPress={() => go('Request', { id: requestId })}
        />
      ))}
      {check.data?.warnings.map((warning) => (
        <Banner key={warning} tone="caution" icon="warning" title={warning} />
      ))}
      {(overbook || (clashes.length > 0 && clashes.every((clash) => clash.canOverbook))) && (
        <Card>
          <ToggleField {...form.field('overbook', 'Overbook')} hint="Book it despite the clash." />
        </Card>
      )}
    </FormScreen>
  );
}

export function BookForm({ request }: StepProps): ReactNode {
  const workshops = useRead(workshopEndpoints.list, { limit: MAX_PAGE_SIZE });
  return workshops.data ? (
    <Booking request={request} workshops={workshops.data.items} />
  ) : (
    <PendingScreen title="Book visit" reading={workshops} />
  );
}
