import type { ReactNode } from 'react';
import { useTextScale, useTheme, type Gradient, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconSquare, type IconName } from './Icon';
import { Column, Hairline, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One without text is left out. */
export type Line = [icon: IconName, text: string | null | undefined | false, tone?: Tone];

export function DetailLine({ line: [icon, text, tone], most }: { line: Line; most?: number }): ReactNode {
  const theme = useTheme();
  const lineHeight = 18 * useTextScale();
  if (!text) return null;
  return (
    <Row gap={6} top>
      <Row style={{ height: lineHeight }}>
        <Icon name={icon} size={15} color={tone && theme.tones[tone].ink} />
      </Row>
      <Text type="small" muted tone={tone} numberOfLines={most}>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  icon: IconName;
  gradient?: Gradient;
  title: string;
  tag?: ReactNode;
  lines?: Line[];
  stripe?: Tone;
  onPress?: () => unknown;
  /** Under a hairline, and outside what `onPress` covers, so it may hold buttons. */
  children?: ReactNode;
}

export function RecordCard({ icon, gradient, title, tag, lines = [], stripe, onPress, children }: Props): ReactNode {
  const roomy = useTextScale() < 1.5;
  // Text is cut short only on a card that leads to the whole of it.
  const mostLines = onPress && (roomy ? 3 : 5);
  const summary = (
    <Row gap={12}>
      {roomy && <IconSquare name={icon} size={48} gradient={gradient} tone={stripe} />}
      <Column gap={3} grow>
        <Row wrap spread gap={4}>
          <Text type="name" numberOfLines={mostLines}>
            {title}
          </Text>
          {tag}
        </Row>
        {lines.map((line, index) => (
          <DetailLine key={index} line={line} most={mostLines} />
        ))}
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
  if (!children)
    return (
      <Card stripe={stripe} onPress={onPress}>
        {summary}
      </Card>
    );
  return (
    <Card stripe={stripe}>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      <Hairline />
      {children}
    </Card>
  );
}
