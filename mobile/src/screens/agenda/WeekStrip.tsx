import { mondayOf, weekFrom, type AgendaCell } from '@corporate-car/domain/agenda';
import { formatDay } from '@corporate-car/domain/dates';
import { counted } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { RADIUS, useTextScale, useTheme } from '../../theme';

interface Props {
  day: string;
  cells: AgendaCell[] | undefined;
  onChoose: (day: string) => void;
}

export function WeekStrip({ day: chosen, cells, onChoose }: Props): ReactNode {
  const [theme, { today }] = [useTheme(), useAccount()];
  const roomy = useTextScale() < 1.3;
  return (
    <Row role="radiogroup" aria-label="Day" gap={0} style={{ alignItems: 'stretch' }}>
      {weekFrom(mondayOf(chosen)).map((day) => {
        const count = (cells ?? []).reduce((sum, cell) => sum + (cell.day === day ? cell.count : 0), 0);
        const on = day === chosen;
        const ink = on ? theme.onBrand : day === today ? theme.brand : theme.ink;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={on}
            aria-label={`${formatDay(day, 'EEE d MMMM')}${cells ? `, ${counted(count, 'visit')}` : ''}`}
            onPress={() => onChoose(day)}
            style={[
              { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8, borderRadius: RADIUS.control },
              on && { backgroundColor: theme.brand },
            ]}
          >
            <Text type="tag" color={ink}>
              {formatDay(day, roomy ? 'EEE' : 'EEEEE')}
            </Text>
            <Text type={roomy ? 'heading' : 'label'} color={ink}>
              {formatDay(day, 'd')}
            </Text>
            <Row gap={3} style={{ height: 6 }}>
              {[1, 2, 3].map(
                (dot) =>
                  dot <= count && (
                    <View
                      key={dot}
                      style={{ width: 6, height: 6, borderRadius: 3, backgroundColor: on ? ink : theme.brand }}
                    />
                  ),
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
