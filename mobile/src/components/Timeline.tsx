import type { TimelineEntry } from '@corporate-car/domain/timeline';
import { sentenceCase } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { useTheme } from '../theme';
import { Section } from './Card';
import { Column, Row } from './Layout';
import { Hint, Text } from './Text';

interface Props {
  entries: TimelineEntry[];
  describe?: (entry: TimelineEntry) => string;
  children?: ReactNode;
}

export function Timeline({ entries, describe = ({ kind }) => sentenceCase(kind), children }: Props): ReactNode {
  const theme = useTheme();
  const { when } = useAccount();
  if (entries.length === 0) return null;
  return (
    <Section icon="time" title="Timeline">
      <View role="list">
        {entries.map((entry, index) => (
          <Row key={entry.seq} role="listitem" gap={12} style={{ alignItems: 'stretch' }}>
            <Column gap={4} style={{ alignItems: 'center', paddingTop: 4 }}>
              <View
                style={{
                  width: 12,
                  height: 12,
                  borderRadius: 6,
                  borderWidth: entry.status ? 6 : 2,
                  borderColor: theme.brand,
                }}
              />
              {index < entries.length - 1 && <View style={{ flex: 1, width: 2, backgroundColor: theme.line }} />}
            </Column>
            <Column gap={2} grow style={index < entries.length - 1 && { paddingBottom: 14 }}>
              <Text type="label">{describe(entry)}</Text>
              {entry.text && <Text selectable>{entry.text}</Text>}
              <Hint>{`${entry.actorName} · ${when(entry.at)}`}</Hint>
            </Column>
          </Row>
        ))}
      </View>
      {children}
    </Section>
  );
}
