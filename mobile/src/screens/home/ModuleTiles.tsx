import type { ReactNode } from 'react';
import { Card, Heading } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { Grid } from '../../components/Layout';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useModules } from '../../navigation/modules';
import { useWide } from '../../theme';

/** On a wide window the side menu has these. */
export function ModuleTiles(): ReactNode {
  const modules = useModules().filter((module) => !module.isTab);
  if (useWide()) return null;
  return (
    <>
      <Heading icon="apps" title="More" />
      <Grid least={140}>
        {modules.map(({ name, label, icon }, index) => (
          <Card key={name} onPress={() => go(name)} style={{ alignItems: 'center' }}>
            <IconSquare name={icon} size={62} gradient={index % 3 === 0 ? 'blue' : 'sky'} />
            <Text type="strong" center>
              {label}
            </Text>
          </Card>
        ))}
      </Grid>
    </>
  );
}
