import { POLICY_KINDS, policyEndpoints, type PolicyDetail } from '@corporate-car/domain/policies';
import { counted } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import type { Question } from '../../components/Dialog';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { ChoiceField, ToggleField } from '../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { goOnTo } from '../../navigation/go';

function beforeNewText({ ackCount, status }: PolicyDetail, requiresAck: boolean): Question | undefined {
  if (!ackCount) return undefined;
  const asksAgain = status === 'published' && requiresAck ? ' Every driver is asked to read the new one.' : '';
  return {
    title: 'Change the text?',
    text: `This deletes ${counted(ackCount, 'acknowledgement')} of the present text, for good.${asksAgain}`,
    yes: 'Change the text',
  };
}

function PolicyForm({ policy }: { policy?: PolicyDetail }): ReactNode {
  const form = useForm({
    record: policy,
    defaults: {
      ...valuesOf(policy, 'title', 'bodyMd'),
      kind: policy?.kind ?? 'rule',
      requiresAck: policy?.requiresAck ?? false,
    },
    ask: ({ requiresAck }, changes) => (policy && 'bodyMd' in changes ? beforeNewText(policy, requiresAck) : undefined),
    save: async (values, { send, changes }) => {
      if (policy) finish('Policy saved', await send(policyEndpoints.update, { ...changes, id: policy.id }));
      else goOnTo('Policy', { id: (await send(policyEndpoints.create, values)).id });
    },
    amend: async (_values, { send, changes, id }) =>
      goOnTo('Policy', { id: (await send(policyEndpoints.update, { ...changes, id })).id }),
  });
  return (
    <FormScreen title={policy ? 'Edit policy' : 'Write a policy'} form={form} action={policy ? 'Save' : 'Save draft'}>
      <Section
        icon="book"
        title="Policy"
        subtitle={
          policy?.status === 'published' && policy.requiresAck
            ? 'New text asks everyone to read it again. A new title does not.'
            : undefined
        }
      >
        <ChoiceField {...form.field('kind', 'Kind')} choices={choicesOf(POLICY_KINDS)} />
        <TextField {...form.field('title', 'Title')} />
        <TextField {...form.field('bodyMd', 'Text')} kind="page" hint="Markdown: ## heading, **bold**, - list." />
        <ToggleField
          {...form.field('requiresAck', 'Required reading')}
          hint="Each driver confirms with “I have read”."
        />
      </Section>
    </FormScreen>
  );
}

export const PolicyFormScreen = (): ReactNode => (
  <AddOrEdit title="Policy" endpoint={policyEndpoints.get} form={(policy) => <PolicyForm policy={policy} />} />
);
