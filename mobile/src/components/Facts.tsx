import type { ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

/** Labels and their values. One without a value is left out. */
export function Facts({ facts }: { facts: Record<string, string | null | undefined | false> }): ReactNode {
  return Object.entries(facts).map(([label, value]) =>
    value ? (
      <Row key={label} wrap spread style={{ rowGap: 0, columnGap: 16 }}>
        <Text muted>{label}</Text>
        <Text type="label" selectable>
          {value}
        </Text>
      </Row>
    ) : null,
  );
}
