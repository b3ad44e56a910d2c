import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTextScale } from '../theme';
import { IconButton } from './Button';
import { Input, Well } from './form/Field';

const PAUSE_MS = 200;

/** Reports the text once typing pauses. */
export function SearchField({ label, onSearch }: { label: string; onSearch: (text: string) => void }): ReactNode {
  const [text, setText] = useState('');
  const report = useEffectEvent(onSearch);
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
