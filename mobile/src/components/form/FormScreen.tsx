import type { ReactNode } from 'react';
import { isFinal } from '../../api/failure';
import { goBack } from '../../navigation/go';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { showDone } from '../Toasts';
import type { Form } from './useForm';

interface SubmitProps {
  form: Pick<Form, 'submit' | 'failure'>;
  action?: string;
  danger?: boolean;
}

export function Submit({ form: { submit, failure }, action = 'Save', danger }: SubmitProps): ReactNode {
  return (
    <>
      {failure && (
        <Banner
          tone="bad"
          icon={failure.code === 'offline' ? 'cloud-offline' : 'alert-circle'}
          title={failure.message}
        />
      )}
      <Button
        label={failure && !isFinal(failure) && failure.status !== 401 ? 'Retry' : action}
        danger={danger}
        onPress={submit}
      />
    </>
  );
}

export function FormScreen({
  title,
  children,
  after,
  ...submit
}: SubmitProps & { title: string; children: ReactNode; after?: ReactNode }): ReactNode {
  return (
    <Screen title={title}>
      {children}
      <Submit {...submit} />
      {after}
    </Screen>
  );
}

/** Confirms, and leaves the form. */
export function finish(message: string): void {
  showDone(message);
  goBack();
}
