import {
  DELETED_USER,
  deletionRequestEndpoints,
  type DeletionRequest,
  type Mention,
} from '@corporate-car/domain/deletionRequests';
import { counted } from '@corporate-car/domain/words';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRead } from '../../api/reading';
import { Section } from '../../components/Card';
import { finish, Submit } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { PendingScreen, Screen } from '../../components/Screen';
import { PendingPart } from '../../components/States';
import { Hint } from '../../components/Text';
import { showDone } from '../../components/Toasts';
import { useParams } from '../../navigation/go';
import { DeletionCard, WHAT_IS_ERASED } from './DeletionRequestsScreen';
import { Excerpt, isTicked, MentionsField } from './Mentions';

const idsOf = (mentions: Mention[]): string[] => mentions.map(({ id }) => id);

interface Props {
  request: DeletionRequest;
  items: Mention[];
  more: number;
}

function ErasureForm({ request, items, more }: Props): ReactNode {
  const erasing = request.status === 'received';
  const [certain, doubtful] = partition(items, (mention) => mention.certain);
  const decide = (flipped: string[]): [Mention[], Mention[]] => partition(doubtful, (each) => isTicked(each, flipped));

  const form = useForm({
    defaults: { flipped: [] as string[] },
    ask: ({ flipped }) => {
      const [struck, kept] = decide(flipped);
      const tally = `${counted(certain.length + struck.length, 'mention')} struck, ${kept.length} kept.`;
      return {
        title: erasing ? `Erase ${request.userName}’s data?` : 'Finish this review?',
        text: `${tally} This cannot be undone, not even from a backup.`,
        yes: erasing ? 'Erase for good' : 'Finish review',
      };
    },
    save: async ({ flipped }, { send }) => {
      const [strike, keep] = decide(flipped).map(idsOf);
      const { needsReview } = await send(deletionRequestEndpoints.complete, { id: request.id, strike, keep });
      if (needsReview) showDone('Data erased. More mentions wait for your review.');
      else finish('Data erased');
    },
  });

  const possible = (erasing && !request.needsSuccessor) || request.needsReview;
  return (
    <>
      {erasing && <Section icon="trash-bin" title="What goes" subtitle={WHAT_IS_ERASED} />}
      {certain.length > 0 && (
        <Section icon="cut" title="Struck for certain" subtitle={`Each becomes “${DELETED_USER}”.`}>
          {certain.map((mention) => (
            <Excerpt key={mention.id} mention={mention} struck />
          ))}
        </Section>
      )}
      {doubtful.length > 0 && (
        <Section
          icon="search"
          title={erasing ? `Is this ${request.userName}?` : 'Is this the erased member?'}
          subtitle={`What you tick becomes “${DELETED_USER}”. The rest stays as it is.`}
        >
          <MentionsField {...form.field('flipped', 'Mentions')} mentions={doubtful} />
          <Hint>{more > 0 && `${counted(more, 'more mention')} will follow.`}</Hint>
        </Section>
      )}
      {items.length === 0 && (
        <Section
          icon="checkmark-circle"
          title="No mentions to review"
          subtitle={erasing ? 'No text that stays has their name, e-mail or phone.' : undefined}
        />
      )}
      {(possible || form.unsaved) && <Submit form={form} action={erasing ? 'Erase now' : 'Finish review'} danger />}
    </>
  );
}

export function ErasureScreen(): ReactNode {
  const [{ id }] = useParams('Erasure');
  const request = useRead(deletionRequestEndpoints.get, { id });
  const mentions = useRead(deletionRequestEndpoints.mentions, { id });
  if (!request.data) return <PendingScreen title="Deletion request" reading={request} />;
  return (
    <Screen title="Deletion request" reload={() => Promise.all([request.reload(), mentions.reload()])}>
      <DeletionCard request={request.data} title={request.data.userName} />
      <PendingPart reading={mentions} name="Where they are mentioned" />
      {mentions.data && <ErasureForm request={request.data} {...mentions.data} />}
    </Screen>
  );
}
