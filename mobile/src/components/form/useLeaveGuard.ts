import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { askBeforeClosing } from '../../services/outside';
import { confirmed } from '../Dialog';

export const agreesToDiscard = (mayBeStored = false): Promise<boolean> =>
  confirmed({
    title: 'Discard what you typed?',
    text: mayBeStored
      ? 'An earlier try may have been saved. Look for it before you enter this again.'
      : 'It has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
  });

/** Asks before leaving a screen on which something typed would be lost. */
export function useLeaveGuard(hasUnsaved: () => boolean, mayBeStored?: () => boolean): void {
  const navigation = useContext(NavigationContext);
  const mustAsk = useEffectEvent(hasUnsaved);
  const ask = useEffectEvent(() => agreesToDiscard(mayBeStored?.()));
  useEffect(() => askBeforeClosing(() => mustAsk()), []);
  useEffect(
    () =>
      navigation?.addListener('beforeRemove', async (event) => {
        if (!mustAsk()) return;
        event.preventDefault();
        if (await ask()) navigation.dispatch(event.data.action);
      }),
    [navigation],
  );
}

/** Whether this part's screen has been closed, for work that outlasts it. */
export function useHasLeft(): () => boolean {
  const navigation = useContext(NavigationContext);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return () => !mounted.current && navigation?.isFocused() === false;
}
