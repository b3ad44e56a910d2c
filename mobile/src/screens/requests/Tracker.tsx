import type { RequestStatus } from '@corporate-car/domain/serviceRequests';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTextScale, useTheme } from '../../theme';

const STEPS: [RequestStatus, string, IconName][] = [
  ['new', 'Requested', 'paper-plane'],
  ['scheduled', 'Booked', 'calendar'],
  ['in_progress', 'In workshop', 'construct'],
  ['done', 'Ready', 'flag'],
];

export function Tracker({ status }: { status: RequestStatus }): ReactNode {
  const theme = useTheme();
  const roomy = useTextScale() < 1.2;
  const reached = STEPS.findIndex(([step]) => step === status);
  const summary = `Step ${reached + 1} of ${STEPS.length}: ${STEPS[reached]?.[1]}`;
  const rail = (to: number): ReactNode => (
    <View
      style={{
        flex: 1,
        height: 3,
        opacity: to === 0 || to === STEPS.length ? 0 : 1,
        backgroundColor: to <= reached ? theme.brand : theme.line,
      }}
    />
  );
  if (reached < 0) return null;
  return (
    <Column role="img" accessible aria-label={summary}>
      <Row gap={0} top>
        {STEPS.map(([step, label, icon], index) => (
          <Column key={step} gap={4} grow>
            <Row gap={0}>
              {rail(index)}
              <View
                style={{ padding: 9, borderRadius: 18, backgroundColor: index <= reached ? theme.brand : theme.line }}
              >
                <Icon
                  name={index < reached ? 'checkmark' : icon}
                  size={18}
                  color={index <= reached ? theme.onBrand : theme.muted}
                />
              </View>
              {rail(index + 1)}
            </Row>
            {roomy && (
              <Text type="tag" center color={index === reached ? theme.brand : theme.muted}>
                {label}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {!roomy && (
        <Text type="tag" center tone="brand">
          {summary}
        </Text>
      )}
    </Column>
  );
}
