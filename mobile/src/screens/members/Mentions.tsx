import type { Mention } from '@corporate-car/domain/deletionRequests';
import type { ReactNode } from 'react';
import { toggled } from '../../components/form/ChoiceFields';
import { useField } from '../../components/form/Field';
import type { FieldProps } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, useTheme } from '../../theme';

/** `flipped` holds the ids of those where the admin decided against the suggestion. */
export const isTicked = ({ id, suggested }: Mention, flipped: string[]): boolean => suggested !== flipped.includes(id);

export function Excerpt({ mention, struck }: { mention: Mention; struck: boolean }): ReactNode {
  const { ink, wash } = useTheme().tones[struck ? 'bad' : 'neutral'];
  return (
    <Column gap={2} style={{ flexShrink: 1 }}>
      <Hint>{mention.where}</Hint>
      <Text>
        {mention.before}
        <Text
          color={ink}
          style={{ fontWeight: '700', backgroundColor: wash, textDecorationLine: struck ? 'line-through' : 'none' }}
        >
          {mention.words}
        </Text>
        {mention.after}
      </Text>
    </Column>
  );
}

export function MentionsField({ mentions, ...props }: FieldProps & { mentions: Mention[] }): ReactNode {
  const theme = useTheme();
  const { value: flipped, change, frame } = useField<string[]>(props);
  return (
    <Column role="group" aria-label={frame.label}>
      {mentions.map((mention) => {
        const on = isTicked(mention, flipped);
        return (
          <Touchable
            key={mention.id}
            role="checkbox"
            aria-checked={on}
            onPress={() => change(toggled(flipped, mention.id))}
            style={{ flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: RADIUS.row }}
          >
            <Icon name={on ? 'checkbox' : 'square-outline'} size={24} color={theme.brand} />
            <Excerpt mention={mention} struck={on} />
          </Touchable>
        );
      })}
    </Column>
  );
}
