import { isSafeLink } from '@corporate-car/domain/policies';
import type { ReactNode } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toasts';
import { TYPE, useTheme } from '../../theme';

// Text shows as it was typed: no typographer turns a clause's “(c)” into ©, and an address keeps its escapes.
const parser = Object.assign(MarkdownIt({ linkify: true }), { normalizeLinkText: (address: string) => address });

const rules: RenderRules = {
  link: ({ key, attributes: { href } }, children, _parents, styles) =>
    isSafeLink(href) ? (
      <NativeText key={key} role="link" style={styles.link} onPress={() => Linking.openURL(href).catch(showFailure)}>
        {children}
      </NativeText>
    ) : (
      <NativeText key={key}>{children}</NativeText>
    ),
  // An image would tell its host who is reading, so only its description is shown.
  image: (node) => (
    <Text key={node.key} muted>
      {node.attributes.alt}
    </Text>
  ),
};

export function PolicyText({ text }: { text: string }): ReactNode {
  const theme = useTheme();
  const inset = { backgroundColor: theme.inset, borderColor: theme.line };
  const heading = { ...TYPE.strong, marginTop: 10, marginBottom: 4 };
  const style = {
    body: { ...TYPE.body, color: theme.ink },
    heading1: { ...heading, ...TYPE.title },
    heading2: { ...heading, ...TYPE.heading },
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
    // A word as long as an address breaks only where its line may be narrower than it.
    textgroup: { flexShrink: 1, maxWidth: '100%' as const },
    link: { color: theme.brand },
    hr: { backgroundColor: theme.line },
    blockquote: inset,
    code_inline: { ...inset, padding: 0 },
    code_block: inset,
    fence: inset,
    table: inset,
    tr: inset,
  };
  return (
    <Markdown markdownit={parser} rules={rules} style={style} onLinkPress={isSafeLink}>
      {text}
    </Markdown>
  );
}
