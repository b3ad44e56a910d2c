import { useState, type ComponentProps, type ReactNode } from 'react';
import { isFinal } from '../../api/failure';
import { goBack } from '../../navigation/go';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { showDone } from '../Toasts';
import { WorkProgress } from '../WorkProgress';
import { ALREADY_SAVED } from './attempts';
import type { FormStatus } from './useForm';

interface SubmitProps {
  form: FormStatus;
  action?: string;
  danger?: boolean;
  /** For a save that the server carries out in steps. */
  progress?: ComponentProps<typeof WorkProgress>;
}

/** What became of the last attempt, and what has changed under the form. */
export function FormBanners({ form, progress }: Pick<SubmitProps, 'form' | 'progress'>): ReactNode {
  const { failure, inDoubt, noted, keepSaved } = form;
  const fields = noted.map((label) => label.replace(/ \(.*\)$/, '')).join(', ');
  if (failure === ALREADY_SAVED) {
    return (
      <Banner
        tone="caution"
        icon="alert-circle"
        title={failure.message}
        text={`What you changed since${fields && ` (${fields})`} is not saved, and cannot be corrected from this form.`}
      >
        <Button label="Keep what was saved" look="outline" small onPress={keepSaved} />
      </Banner>
    );
  }
  const changed = fields && `Changed meanwhile: ${fields}`;
  const doubt = progress
    ? 'It may be done in part, or in full. Retry does the rest.'
    : 'It may have arrived all the same. Retry stores it only once.';
  if (!failure) return changed ? <Banner tone="caution" icon="git-compare" title={changed} /> : null;
  return (
    <Banner
      tone="bad"
      icon={failure.code === 'offline' ? 'cloud-offline' : 'alert-circle'}
      title={failure.message}
      text={inDoubt ? doubt : changed}
    />
  );
}

export function Submit({ form, action = 'Save', danger, progress }: SubmitProps): ReactNode {
  const { failure } = form;
  const [sending, setSending] = useState(false);
  function submit(): Promise<void> {
    setSending(true);
    return form.submit().finally(() => setSending(false));
  }
  return (
    <>
      <FormBanners form={form} progress={progress} />
      {sending && progress && <WorkProgress {...progress} />}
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

/** Confirms, with whom the answer says were told, and leaves the form. */
export function finish(message: string, answer?: unknown): void {
  showDone(message, answer);
  goBack();
}
