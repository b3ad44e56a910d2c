import { useEffect, useRef, type Ref } from 'react';

/**
 * Marks where Tab starts on a screen that comes to the front, so that nobody has to cross the side menu. A screen that
 * is returned to gives the focus back to the button that left it.
 */
export function useKeyboardStart(inFront: boolean): Ref<HTMLElement> {
  const start = useRef<HTMLElement>(null);
  const lastButton = useRef<HTMLElement>(null);
  useEffect(() => {
    const screen = start.current?.closest('main');
    if (!inFront || !start.current || !screen) return;
    start.current.tabIndex = -1;
    start.current.style.outline = 'none';
    (lastButton.current?.isConnected ? lastButton.current : start.current).focus({ preventScroll: true });
    const remember = ({ target }: FocusEvent): void => {
      lastButton.current = target instanceof HTMLButtonElement ? target : null;
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [inFront]);
  return start;
}
