import { serviceRequestEndpoints, type ServiceRequestDetail } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { useRead } from '../../../api/reading';
import { PendingScreen } from '../../../components/Screen';
import { useKept } from '../../../hooks/useKept';
import { useParams } from '../../../navigation/go';
import { AskToMoveForm, CancelForm } from './answerForms';
import { BookForm } from './BookForm';
import { CompleteForm, CorrectForm } from './completionForms';
import { EditRequestForm } from './EditRequestForm';
import { ProgressForm } from './ProgressForm';

export interface StepProps {
  request: ServiceRequestDetail;
}

const FORMS = {
  book: BookForm,
  edit: EditRequestForm,
  'ask-to-move': AskToMoveForm,
  progress: ProgressForm,
  complete: CompleteForm,
  'correct-cost': CorrectForm,
  cancel: CancelForm,
};

export function RequestStepScreen(): ReactNode {
  const [{ id, step }] = useParams('RequestStep');
  const reading = useRead(serviceRequestEndpoints.get, { id });
  const request = useKept(reading.data, id);
  const StepForm = FORMS[step];
  return request ? <StepForm request={request} /> : <PendingScreen title="Request" reading={reading} />;
}
