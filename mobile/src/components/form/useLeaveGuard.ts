import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { askBeforeClosing } from '../../services/outside';
import { confirmed } from '../Dialog';

export const agreesToDiscard = (): Promise<boolean> =>
  confirmed({ title: 'Discard what you typed?', text: 'It has not been saved.', yes: 'Discard', no: 'Keep editing' });

/** Asks before leaving a screen on which something typed would be lost. */
export function useLeaveGuard(hasUnsaved: () => boolean): void {
  const navigation = useContext(NavigationContext);
  const mustAsk = useEffectEvent(hasUnsaved);
  useEffect(() => askBeforeClosing(() => mustAsk()), []);
  useEffect(
    () =>
      navigation?.addListener('beforeRemove', async (event) => {
        if (!mustAsk()) return;
        event.preventDefault();
        if (await agreesToDiscard()) navigation.dispatch(event.data.action);
      }),
    [navigation],
  );
}
