import { MAX_REQUEST_PHOTOS, serviceRequestEndpoints } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { Section } from '../../../components/Card';
import { FileField } from '../../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../../components/form/FormScreen';
import { useForm, valuesOf } from '../../../components/form/useForm';
import { withRemark } from '../../maintenance/unusualReading';
import { RequestFields } from '../RequestFields';
import { headingOf } from '../words';
import type { StepProps } from './RequestStepScreen';

export function EditRequestForm({ request }: StepProps): ReactNode {
  const form = useForm({
    record: request,
    file: 'photoPaths',
    defaults: valuesOf(request, 'type', 'description', 'preferredDate', 'odometerKm', 'photoPaths'),
    save: async (_values, { send, changes }) => {
      const answer = await send(serviceRequestEndpoints.update, { ...changes, id: request.id });
      finish(withRemark('Request saved', answer.reading?.status), answer);
    },
  });
  return (
    <FormScreen title="Edit request" form={form}>
      <Section icon="construct" {...headingOf(request)}>
        <RequestFields field={form.field} />
        <FileField {...form.field('photoPaths', `Photos (up to ${MAX_REQUEST_PHOTOS})`)} most={MAX_REQUEST_PHOTOS} />
      </Section>
    </FormScreen>
  );
}
