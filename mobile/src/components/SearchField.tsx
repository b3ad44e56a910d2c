import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTextScale } from '../theme';
import { IconButton } from './Button';
import { Input, Well } from './form/Field';

const PAUSE_MS = 200;

interface Props {
  label: string;
  /** What the list is searched for. When a link changes it, the field follows. */
  value: string | undefined;
  onSearch: (text: string | undefined) => void;
}

/** Reports the text once typing pauses, and undefined for none. */
export function SearchField({ label, value = '', onSearch }: Props): ReactNode {
  const [text, setText] = useState(value);
  const [known, setKnown] = useState(value);
  // The echo of this field's own report must not undo what was typed since.
  const [reported, setReported] = useState<string>();
  if (value !== known) {
    setKnown(value);
    setReported(undefined);
    if (value !== reported) setText(value);
  }
  const report = useEffectEvent((typed: string) => {
    if (typed === value) return;
    setReported(typed);
    onSearch(typed || undefined);
  });
  useEffect(() => {
    const timer = setTimeout(() => report(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <Well icon="search-outline">
      <Input
        aria-label={label}
        placeholder={useTextScale() > 1.2 ? 'Search' : label}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {text !== '' && <IconButton label="Clear search" icon="close-circle-outline" onPress={() => setText('')} />}
    </Well>
  );
}
