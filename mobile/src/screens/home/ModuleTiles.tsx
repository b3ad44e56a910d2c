import type { ReactNode } from 'react';
import { Card, Heading } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { Grid } from '../../components/Layout';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useModules } from '../../navigation/modules';
import { useTextScale, useWide } from '../../theme';

/** On a wide window the side menu has these. */
export function ModuleTiles(): ReactNode {
  const modules = useModules().filter((module) => !module.isTab);
  // Large text leaves room for one tile to a row, so each lies flat.
  const flat = useTextScale() > 1.3;
  if (useWide()) return null;
  return (
    <>
      <Heading icon="apps" title="More" />
      <Grid least={140}>
        {modules.map(({ name, label, icon }, index) => (
          <Card
            key={name}
            onPress={() => go(name)}
            style={{ alignItems: 'center', flexDirection: flat ? 'row' : 'column' }}
          >
            <IconSquare name={icon} size={flat ? 48 : 62} gradient={index % 3 === 0 ? 'blue' : 'sky'} />
            <Text type="strong" center>
              {label}
            </Text>
          </Card>
        ))}
      </Grid>
    </>
  );
}
