import { formatDay } from '@corporate-car/domain/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useTextScale, useTheme, useWide } from '../../theme';

const TALLEST = 44;

interface Props {
  months: { month: string; count: number }[];
  /** Keeps "Renew many" in reach when everything has already run out. */
  anyExpired: boolean;
}

export function ExpiryChart({ months, anyExpired }: Props): ReactNode {
  const [theme, wide] = [useTheme(), useWide()];
  const most = Math.max(0, ...months.map(({ count }) => count));
  const name = (month: string, pattern: string): string => formatDay(`${month}-01`, pattern);
  const figuresFit = useTextScale() < 1.3 || most < 10;
  if (most === 0 && !anyExpired) return null;
  return (
    <Card style={{ gap: 0, paddingTop: 4 }}>
      <Row wrap spread>
        <Text type="label">Expiries in the next 12 months</Text>
        <Button label="Renew many" look="plain" small onPress={() => go('RenewMany')} />
      </Row>
      <Row
        role="img"
        accessible
        aria-label={months.map(({ month, count }) => `${name(month, 'MMMM')} ${count}`).join(', ')}
        gap={wide ? 12 : 2}
        style={{ alignItems: 'flex-end' }}
      >
        {months.map(({ month, count }) => (
          <Column key={month} gap={2} grow>
            {count > 0 && figuresFit && (
              <Text type="tag" center numberOfLines={1}>
                {count < 1000 || wide ? count : `${Math.round(count / 1000)}k`}
              </Text>
            )}
            <View
              style={{
                height: 3 + (TALLEST * count) / (most || 1),
                marginHorizontal: 2,
                borderRadius: 4,
                backgroundColor: count > 0 ? theme.gradients.teal[0] : theme.line,
              }}
            />
            <Text type="tag" muted center>
              {name(month, wide ? 'MMM' : 'MMMMM')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
