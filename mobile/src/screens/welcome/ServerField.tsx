import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field, Input, Well } from '../../components/form/Field';

/** Folds away once there is an address. */
export function ServerField({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactNode {
  const [open, setOpen] = useState(value === '');
  if (!open)
    return <Button label={`Server: ${value}`} icon="server-outline" look="plain" small onPress={() => setOpen(true)} />;
  return (
    <Field label="Server address" hint="Your manager has it, and an invite link fills it in.">
      <Well icon="server-outline">
        <Input
          aria-label="Server address"
          placeholder="cars.example.com"
          value={value}
          onChangeText={onChange}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Well>
    </Field>
  );
}
