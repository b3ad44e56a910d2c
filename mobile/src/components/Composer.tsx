import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTextScale } from '../theme';
import { IconButton } from './Button';
import { Input, Well } from './form/Field';
import { useLeaveGuard } from './form/useLeaveGuard';

interface Props {
  label: string;
  maxLength: number;
  draft: Draft;
  send: (text: string) => Promise<unknown>;
  /** There is something to send even without text. */
  hasMore?: boolean;
  children?: ReactNode;
}

type Draft = [string | undefined, Dispatch<SetStateAction<string | undefined>>];

/** A line to write on, which keeps its text if sending fails. */
export function Composer({ label, maxLength, draft: [text = '', setText], send, hasMore, children }: Props): ReactNode {
  const ready = text.trim() !== '' || Boolean(hasMore);
  useLeaveGuard(() => ready);
  async function submit(): Promise<void> {
    if (!ready) return;
    await send(text.trim());
    // Whatever was typed meanwhile stays.
    setText((now) => (now?.startsWith(text) ? now.slice(text.length) : now));
  }
  return (
    <Well>
      {children}
      <Input
        aria-label={label}
        placeholder={useTextScale() > 1.2 ? 'Write' : label}
        value={text}
        onChangeText={setText}
        maxLength={maxLength}
        multiline
        numberOfLines={text.length > 30 || text.includes('\n') ? 3 : 1}
        style={{ maxHeight: 140 }}
      />
      <IconButton label="Send" icon="send" onPress={submit} />
    </Well>
  );
}
