import { documentEndpoints } from '@corporate-car/domain/documents';
import {
  partsIn,
  requestAllows,
  serviceRequestEndpoints,
  type RequestAction,
  type ServiceRequestDetail,
} from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { write } from '../../api/calls';
import { useRead } from '../../api/reading';
import { Button, SmallButton, type Action } from '../../components/Button';
import { Row } from '../../components/Layout';
import { RemoveButton } from '../../components/RemoveButton';
import { PendingPart } from '../../components/States';
import { showDone } from '../../components/Toasts';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { go } from '../../navigation/go';
import type { ParamsOf } from '../../navigation/routes';

/** What this member can do next. The first is the main action, unless it only corrects or undoes something. */
export function RequestActions({ request }: { request: ServiceRequestDetail }): ReactNode {
  const { user, today, dayOf } = useAccount();
  const { id, version, status, slotAt, askedDate, misfit, documentId } = request;
  const slotAhead = useNow() < Date.parse(slotAt ?? '') && !request.slotPassed;
  const { manager, author, answerer } = partsIn(request, user);
  const inspected = useRead(
    documentEndpoints.get,
    manager && documentId && status === 'done' ? { id: documentId } : null,
  );
  const card = inspected.data;
  const may = (action: RequestAction): boolean => requestAllows(status, action);
  const step = (label: string, to: ParamsOf<'RequestStep'>['step']): Action => ({
    label,
    onPress: () => go('RequestStep', { id, step: to }),
  });
  const move = manager && may('schedule') && step(slotAt ? 'Move visit' : 'Book visit', 'book');
  const moveFirst = !slotAt || askedDate !== null || misfit !== null || dayOf(slotAt) > today;

  const [main, ...steps] = [
    answerer &&
      may('answer') &&
      slotAhead &&
      !request.confirmedAt && {
        label: askedDate ? 'Keep this time after all' : 'Confirm',
        onPress: async () => showDone('Visit confirmed', await write(serviceRequestEndpoints.confirm, { id, version })),
      },
    moveFirst && move,
    manager && may('start') && step('Start work', 'progress'),
    manager && may('complete') && step('Mark done', 'complete'),
    !moveFirst && move,
    card &&
      !card.successorId && {
        label: 'Renew diagnostic card',
        onPress: () => go('DocumentStep', { id: card.id, step: 'renew' }),
      },
  ].filter((action) => !!action);
  const others = [
    manager &&
      slotAhead &&
      misfit !== 'car_elsewhere' &&
      (askedDate !== null || misfit !== null) && {
        label: misfit === 'full' ? 'Keep the slot and overbook' : 'Keep the slot',
        onPress: async () =>
          showDone(
            'Slot kept',
            await write(serviceRequestEndpoints.schedule, { id, version, overbook: misfit === 'full' }),
          ),
      },
    ...steps,
    answerer && may('answer') && step('Ask for another time', 'ask-to-move'),
    manager && may('reportProgress') && step('Update progress', 'progress'),
    manager && may('correctCost') && step('Correct cost or date', 'correct-cost'),
    (manager ? may('editAsManager') : author && may('editAsDriver')) && step('Edit', 'edit'),
  ].filter((action) => !!action);

  return (
    <>
      {main && <Button {...main} />}
      <PendingPart reading={inspected} name="The diagnostic card" quiet />
      {others.length > 0 && (
        <Row wrap>
          {others.map((action) => (
            <SmallButton key={action.label} {...action} />
          ))}
          {(manager ? may('cancelAsManager') : author && may('cancelAsDriver')) && (
            <SmallButton {...step('Cancel request', 'cancel')} danger />
          )}
          {author && may('remove') && (
            <RemoveButton
              label="Delete request"
              warning="It goes for good, with its photos."
              remove={() => write(serviceRequestEndpoints.remove, { id })}
            />
          )}
        </Row>
      )}
    </>
  );
}
