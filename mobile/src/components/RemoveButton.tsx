import type { ReactNode } from 'react';
import { goBack } from '../navigation/go';
import { SmallButton } from './Button';
import { confirmed } from './Dialog';

interface Props {
  label: string;
  /** What will happen, for the question. */
  warning: string | (() => Promise<string>);
  remove: () => Promise<unknown>;
}

/** Asks, removes the record, and leaves its screen. */
export function RemoveButton({ label, warning, remove }: Props): ReactNode {
  async function press(): Promise<void> {
    const text = typeof warning === 'string' ? warning : await warning();
    if (!(await confirmed({ title: `${label}?`, text, yes: label }))) return;
    await remove();
    goBack();
  }
  return <SmallButton label={label} icon="trash-outline" danger onPress={press} />;
}
