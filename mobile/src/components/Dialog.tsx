import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  text: string;
  yes: string;
  no?: string;
}

type OpenQuestion = Question & { answer: (yes: boolean) => void };

let show: ((question: OpenQuestion) => void) | undefined;

/** Asks before something final. */
export const confirmed = (question: Question): Promise<boolean> =>
  new Promise((answer) => show?.({ ...question, answer }));

export function DialogHost(): ReactNode {
  const [question, setQuestion] = useState<OpenQuestion>();
  useEffect(() => void (show = setQuestion), []);
  if (!question) return null;
  const reply = (yes: boolean) => (): void => {
    setQuestion(undefined);
    question.answer(yes);
  };
  return (
    <Sheet title={question.title} onClose={reply(false)}>
      <ScrollView contentContainerStyle={{ gap: 12 }}>
        <Text muted>{question.text}</Text>
        <Button label={question.yes} danger onPress={reply(true)} />
        <Button label={question.no ?? 'Cancel'} look="outline" onPress={reply(false)} />
      </ScrollView>
    </Sheet>
  );
}
