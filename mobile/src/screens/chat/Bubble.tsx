import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../../components/Layout';
import { Hint, Text } from '../../components/Text';
import { RADIUS, useTheme } from '../../theme';

export function Bubble({
  own,
  text,
  caption,
  children,
}: {
  own: boolean;
  text: string;
  caption: string;
  children?: ReactNode;
}): ReactNode {
  const theme = useTheme();
  return (
    <Column
      gap={3}
      style={{
        maxWidth: '86%',
        alignSelf: own ? 'flex-end' : 'flex-start',
        alignItems: own ? 'flex-end' : 'flex-start',
      }}
    >
      {text !== '' && (
        <View
          testID="bubble"
          style={{
            maxWidth: '100%',
            paddingHorizontal: 14,
            paddingVertical: 10,
            borderRadius: RADIUS.card,
            backgroundColor: own ? theme.brand : theme.card,
          }}
        >
          <Text color={own ? theme.onBrand : theme.ink} selectable>
            {text}
          </Text>
        </View>
      )}
      {children}
      <Hint>{caption}</Hint>
    </Column>
  );
}
