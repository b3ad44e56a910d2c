import { serviceRequestEndpoints, type ServiceRequestDetail } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { useRead } from '../../../api/reading';
import { PendingScreen } from '../../../components/Screen';
import { useParams } from '../../../navigation/go';
import { AskToMoveForm, CancelForm, EditRequestForm } from './answerForms';
import { BookForm } from './BookForm';
import { CompleteForm, CorrectCostForm, ProgressForm } from './workForms';

export interface StepProps {
  request: ServiceRequestDetail;
}

const FORMS = {
  book: BookForm,
  edit: EditRequestForm,
  'ask-to-move': AskToMoveForm,
  progress: ProgressForm,
  complete: CompleteForm,
  'correct-cost': CorrectCostForm,
  cancel: CancelForm,
};

export function RequestStepScreen(): ReactNode {
  const [{ id, step }] = useParams('RequestStep');
  const reading = useRead(serviceRequestEndpoints.get, { id });
  const StepForm = FORMS[step];
  return reading.data ? <StepForm request={reading.data} /> : <PendingScreen title="Request" reading={reading} />;
}
