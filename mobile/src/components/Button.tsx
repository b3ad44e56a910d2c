import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { showFailure } from './Toasts';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: IconName;
  /** While a promise that it returns is pending, the button is busy. If that rejects, the reason is shown. */
  onPress: () => unknown;
}

function useBusy(onPress: Action['onPress']): [boolean, () => Promise<void>] {
  const [busy, setBusy] = useState(false);
  const pending = useRef(false);
  async function press(): Promise<void> {
    const outcome = pending.current ? undefined : onPress();
    if (!(outcome instanceof Promise)) return;
    setBusy((pending.current = true));
    await outcome.catch(showFailure);
    setBusy((pending.current = false));
  }
  return [busy, press];
}

interface Props extends Action {
  look?: 'filled' | 'outline' | 'plain';
  danger?: boolean;
  small?: boolean;
  /** For a short label that needs its record's name to make sense when read out. */
  about?: string;
}

export function Button({ label, icon, onPress, look = 'filled', danger, small, about }: Props): ReactNode {
  const theme = useTheme();
  const [busy, press] = useBusy(onPress);
  const colour = danger ? theme.tones.bad.ink : theme.brand;
  const ink = look === 'filled' ? theme.onBrand : colour;
  const looks = {
    filled: { backgroundColor: colour, boxShadow: small || danger ? undefined : theme.buttonShadow },
    outline: { borderWidth: 2, borderColor: colour, backgroundColor: theme.card },
    plain: { paddingHorizontal: 6 },
  };
  return (
    <Touchable
      onPress={press}
      aria-busy={busy}
      aria-label={about ? `${label}: ${about}` : label}
      style={[styles.button, !small && styles.large, looks[look]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />
      )}
      <Text type={small ? 'label' : 'strong'} color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

/** A secondary action, usually one of a row. */
export const SmallButton = (props: Props): ReactNode => <Button look="outline" small {...props} />;

interface IconProps extends Required<Action> {
  color?: string;
  repeatable?: boolean;
}

export function IconButton({ label, icon, onPress, color, repeatable }: IconProps): ReactNode {
  const theme = useTheme();
  const [busy, press] = useBusy(onPress);
  return (
    <Touchable aria-label={label} aria-busy={busy} onPress={press} repeatable={repeatable} style={styles.icon}>
      {busy ? (
        <ActivityIndicator aria-hidden color={color ?? theme.brand} />
      ) : (
        <Icon name={icon} size={24} color={color ?? theme.brand} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: 50, gap: 8, paddingHorizontal: 18 },
  icon: { width: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.row },
});
