import type { SignIn } from '@corporate-car/domain/accounts';
import type { Endpoint } from '@corporate-car/domain/endpoint';
import { healthEndpoint } from '@corporate-car/domain/health';
import { LinearGradient } from 'expo-linear-gradient';
import { parse, useLinkingURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Linking, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { callServer } from '../../api/calls';
import { OFFLINE } from '../../api/failure';
import { parseServerAddress } from '../../api/serverAddress';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { checked, type Send, type Unchecked } from '../../components/form/attempts';
import { IconSquare } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useResolved } from '../../hooks/useResolved';
import { OWN_SERVER } from '../../services/outside';
import { startSession } from '../../store/account';
import { useSession } from '../../store/store';
import { GUTTER, RADIUS, useTheme } from '../../theme';
import { CreateCompanyForm, InviteForm, ResetForm, SignInForm } from './forms';
import { ServerField } from './ServerField';

const MODES = {
  signIn: { link: 'Back to sign in', Form: SignInForm },
  invite: { link: 'I have an invite code', Form: InviteForm },
  reset: { link: 'Forgot your password?', Form: ResetForm },
  setupCode: { link: 'Set up a new company', Form: CreateCompanyForm },
};
type Mode = keyof typeof MODES;
const MODE_NAMES = Object.keys(MODES) as Mode[];

function Welcome({ link }: { link: Record<string, string | undefined> }): ReactNode {
  const [theme, insets] = [useTheme(), useSafeAreaInsets()];
  const lastServer = useSession((session) => session.lastServer);
  const signOutReason = useSession((session) => session.signOutReason);
  const [server, setServer] = useState(
    OWN_SERVER ?? link.server ?? lastServer ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  );
  const [chosen, setMode] = useState(MODE_NAMES.find((name) => link[name]));
  const health = useResolved('at start', async () => callServer(addressOf(server), healthEndpoint, undefined));
  const mode = chosen ?? (health?.needsSetup ? 'setupCode' : 'signIn');
  const { Form } = MODES[mode];
  const code = link[mode] ?? null;

  async function enter<E extends Endpoint>(send: Send, endpoint: E, args: Unchecked<E>): Promise<void> {
    const address = addressOf(server);
    checked(endpoint, args);
    // Asked first, so that a wrong address is told from a wrong password, and is never sent one.
    await callServer(address, healthEndpoint, undefined).catch(() => Promise.reject(OFFLINE));
    await startSession(address, (await send(endpoint, args, { server: address })) as SignIn);
  }

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}>
        <LinearGradient
          colors={theme.gradients.hero}
          start={[0, 0]}
          end={[1, 1]}
          style={[styles.brand, { paddingTop: insets.top + 40 }]}
        >
          <IconSquare name="car-sport" size={72} gradient="sky" />
          <Text type="display" role="heading" color={theme.onBar} center>
            Corporate Car
          </Text>
          <Text color={theme.onBar} center>
            Every visit kept, every document valid.
          </Text>
        </LinearGradient>
        <Column gap={4} style={styles.body}>
          {signOutReason && mode === 'signIn' && (
            <Column style={{ marginBottom: 8 }}>
              <Banner tone="caution" icon="log-out" title="You were signed out" text={signOutReason} />
            </Column>
          )}
          <Form code={code} enter={enter} />
          {OWN_SERVER && code && mode !== 'setupCode' && (
            <Button
              label="Open in the phone app"
              look="plain"
              small
              onPress={() => Linking.openURL(`corporatecar://sign-in?${new URLSearchParams({ [mode]: code, server })}`)}
            />
          )}
          {(mode === 'signIn' ? MODE_NAMES.slice(1) : MODE_NAMES.slice(0, 1)).map((name) => (
            <Button key={name} label={MODES[name].link} look="plain" small onPress={() => setMode(name)} />
          ))}
          {!OWN_SERVER && <ServerField value={server} onChange={setServer} />}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const addressOf = (typed: string): string => OWN_SERVER ?? parseServerAddress(typed);

/** Everything before sign-in. An invite, reset or setup link opens its form with the code filled in. */
export function WelcomeScreen(): ReactNode {
  const url = useLinkingURL();
  const query = Object.entries((url && parse(url).queryParams) || {});
  return <Welcome key={url} link={Object.fromEntries(query.map(([name, value]) => [name, String(value)]))} />;
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 54,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
  body: { width: '100%', maxWidth: 460, alignSelf: 'center', marginTop: -22, paddingHorizontal: GUTTER },
});
