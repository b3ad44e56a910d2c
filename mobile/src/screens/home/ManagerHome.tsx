import type { Home } from '@corporate-car/domain/home';
import type { WorkQueue } from '@corporate-car/domain/serviceRequests';
import type { Concern } from '@corporate-car/domain/standings';
import { counted } from '@corporate-car/domain/words';
import type { ReactNode } from 'react';
import { SmallButton } from '../../components/Button';
import { Card, Heading, Section } from '../../components/Card';
import { Icon, IconSquare, type IconName } from '../../components/Icon';
import { Row, Split } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { go } from '../../navigation/go';
import { useTextScale, type Tone } from '../../theme';
import { VisitCard } from '../requests/VisitCard';

interface Counter {
  label: string;
  icon: IconName;
  tone: Tone;
  count: (home: Home) => number;
  open: () => void;
}

const COUNTERS: Counter[] = [
  {
    label: 'New requests',
    icon: 'construct',
    tone: 'amber',
    count: ({ counters }) => counters.newRequests,
    open: () => go('Requests', { show: 'needs_slot' }),
  },
  {
    label: 'Open incidents',
    icon: 'warning',
    tone: 'bad',
    count: ({ counters }) => counters.openIncidents,
    open: () => go('Incidents', { show: 'open' }),
  },
  {
    label: 'Unpaid fines',
    icon: 'receipt',
    tone: 'violet',
    count: ({ counters }) => counters.unpaidFines,
    open: () => go('Fines', { status: 'unpaid' }),
  },
  {
    label: 'Expiring documents',
    icon: 'document-text',
    tone: 'caution',
    count: ({ counters }) => counters.expiringDocuments,
    open: () => go('Documents', { concern: 'expiring' }),
  },
  {
    label: 'Unanswered chats',
    icon: 'chatbubbles',
    tone: 'sky',
    count: ({ counters }) => counters.unansweredChats,
    open: () => go('Chat', { show: 'unanswered' }),
  },
];

const queue = (show: WorkQueue): Pick<Counter, 'count' | 'open'> => ({
  count: (home) => home.serviceRequests.counts[show],
  open: () => go('Requests', { show }),
});
const papers = (concern: Concern): Pick<Counter, 'count' | 'open'> => ({
  count: (home) => home.documents.counts[concern],
  open: () => go('Documents', { concern }),
});

const ATTENTION: Counter[] = [
  { label: 'Expired documents', icon: 'alert-circle', tone: 'bad', ...papers('expired') },
  { label: 'Missing documents', icon: 'help-circle', tone: 'bad', ...papers('missing') },
  { label: 'Visits whose slot passed', icon: 'alarm', tone: 'bad', ...queue('slot_passed') },
  { label: 'Drivers asking for another time', icon: 'swap-horizontal', tone: 'caution', ...queue('asked_to_move') },
  { label: 'Requests that need a slot', icon: 'calendar', tone: 'amber', ...queue('needs_slot') },
  { label: 'Gaps in cover', icon: 'remove-circle', tone: 'caution', ...papers('gap') },
  {
    label: 'Maintenance due',
    icon: 'speedometer',
    tone: 'caution',
    count: (home) => home.maintenance.duePlans,
    open: () => go('Plans', { show: 'due' }),
  },
  {
    label: 'Odometer readings held',
    icon: 'pause-circle',
    tone: 'caution',
    count: (home) => home.maintenance.heldReadings,
    open: () => go('Readings'),
  },
  {
    label: 'Fine payments to confirm',
    icon: 'receipt',
    tone: 'violet',
    count: (home) => home.fines.toConfirm,
    open: () => go('Fines', { status: 'pending_confirmation' }),
  },
  { label: 'Visits not yet confirmed', icon: 'hourglass', tone: 'violet', ...queue('unconfirmed') },
];

export function ManagerHome({ home }: { home: Home }): ReactNode {
  const scale = useTextScale();
  const attention = ATTENTION.filter((row) => row.count(home) > 0);
  const { visits, counts } = home.serviceRequests;
  const today = (
    <>
      <Heading
        icon="today"
        title="Today’s visits"
        subtitle={counts.today > 0 ? counted(counts.today, 'visit') : 'None booked'}
        action={{ label: 'Open agenda', onPress: () => go('Agenda') }}
      />
      {visits.map((visit) => (
        <VisitCard key={visit.id} request={visit} />
      ))}
    </>
  );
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
        {COUNTERS.map(({ label, icon, tone, count, open }) => (
          <Card
            key={label}
            stripe={tone}
            onPress={open}
            style={{ flexGrow: 1, flexBasis: 150 * scale, gap: 6, borderLeftWidth: 3 }}
          >
            <Row gap={12}>
              <IconSquare name={icon} tone={tone} />
              <Text type="title">{count(home).toLocaleString()}</Text>
            </Row>
            <Hint>{label}</Hint>
          </Card>
        ))}
      </Row>
      {home.hasVehicles && (
        <Split side={today}>
          <Section
            icon="flag"
            title="Needs attention"
            subtitle={attention.length === 0 ? 'Nothing right now.' : undefined}
          >
            {attention.map(({ label, icon, tone, count, open }) => (
              <Touchable
                key={label}
                onPress={open}
                style={{ flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: -4 }}
              >
                <IconSquare name={icon} tone={tone} />
                <Text type="label" style={{ flex: 1 }}>
                  {label}
                </Text>
                <Tag label={count(home).toLocaleString()} tone={tone} />
                <Icon name="chevron-forward" size={18} />
              </Touchable>
            ))}
          </Section>
        </Split>
      )}
    </>
  );
}
