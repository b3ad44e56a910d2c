import { POLICY_KINDS, policyEndpoints, type Policy } from '@corporate-car/domain/policies';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { choicesOf } from '../../components/Chips';
import { AddOrEdit } from '../../components/form/AddOrEdit';
import { ChoiceField, ToggleField } from '../../components/form/ChoiceFields';
import { finish, FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextFields';
import { useForm, valuesOf } from '../../components/form/useForm';
import { goOnTo } from '../../navigation/go';

function PolicyForm({ policy }: { policy?: Policy }): ReactNode {
  const form = useForm({
    record: policy,
    defaults: {
      ...valuesOf(policy, 'title', 'bodyMd'),
      kind: policy?.kind ?? 'rule',
      requiresAck: policy?.requiresAck ?? false,
    },
    save: async (values, { send, changes }) => {
      if (policy) await send(policyEndpoints.update, { ...changes, id: policy.id }).then(() => finish('Policy saved'));
      else goOnTo('Policy', { id: (await send(policyEndpoints.create, values)).id });
    },
  });
  return (
    <FormScreen title={policy ? 'Edit policy' : 'Write a policy'} form={form} action={policy ? 'Save' : 'Save draft'}>
      <Section
        icon="book"
        title="Policy"
        subtitle={
          policy?.status === 'published' && policy.requiresAck
            ? 'Changing its text asks everyone to read it again.'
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
