import type { Home } from '@corporate-car/domain/home';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { SmallButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Icon, IconSquare } from '../../components/Icon';
import { Row, Split } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { go } from '../../navigation/go';
import { useTextScale, useWide } from '../../theme';
import { TROUBLES } from '../company/troubles';
import { ATTENTION, openCounter, TILES, type CounterLook } from './counters';
import { TodaysVisits } from './TodaysVisits';

interface RowProps extends Omit<CounterLook, 'name'> {
  count?: number;
  testID?: string;
  onPress: () => void;
}

function AttentionRow({ label, icon, tone, count, testID, onPress }: RowProps): ReactNode {
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: -4 }}
    >
      <IconSquare name={icon} tone={tone} />
      <Text type="label" style={{ flex: 1 }}>
        {label}
      </Text>
      {count !== undefined && <Tag label={count.toLocaleString()} tone={tone} />}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

export function ManagerHome({ home }: { home: Home }): ReactNode {
  // Five to a row on a wide window, and two on a phone.
  const tileWidth = (useWide() ? 116 : 150) * useTextScale();
  const attention = ATTENTION.filter(({ name }) => home.counters[name] > 0);
  const troubles = uniq((home.serverTroubles ?? []).map(({ kind }) => kind));
  const allClear = attention.length + troubles.length === 0;
  return (
    <>
      {!home.hasVehicles && (
        <Section
          icon="car"
          title="Start your fleet"
          subtitle="Add a car by hand, or bring them all in from a spreadsheet."
        >
          <Row wrap>
            <SmallButton look="filled" label="Add your first vehicle" icon="add" onPress={() => go('VehicleForm')} />
            <SmallButton label="Import from CSV" onPress={() => go('Import', { kind: 'vehicles' })} />
          </Row>
        </Section>
      )}
      <Row wrap gap={12} style={{ alignItems: 'stretch' }}>
        {TILES.map(({ name, label, icon, tone }) => (
          <Card
            key={label}
            testID={`counter-${name}`}
            stripe={tone}
            onPress={() => openCounter(name)}
            style={{ flexGrow: 1, flexBasis: tileWidth, gap: 6, borderLeftWidth: 3 }}
          >
            <Row wrap gap={12}>
              <IconSquare name={icon} tone={tone} />
              <Text type="title">{home.counters[name].toLocaleString()}</Text>
            </Row>
            <Hint>{label}</Hint>
          </Card>
        ))}
      </Row>
      {(home.hasVehicles || !allClear) && (
        <Split side={<TodaysVisits home={home} />}>
          <Section icon="flag" title="Needs attention" subtitle={allClear ? 'Nothing right now.' : undefined}>
            {troubles.map((kind) => (
              <AttentionRow key={kind} {...TROUBLES[kind]} onPress={() => go('Server')} />
            ))}
            {attention.map(({ name, ...look }) => (
              <AttentionRow
                key={name}
                {...look}
                testID={`counter-${name}`}
                count={home.counters[name]}
                onPress={() => openCounter(name)}
              />
            ))}
          </Section>
        </Split>
      )}
    </>
  );
}
