import { TOPICS } from '@corporate-car/domain/events';
import { useEffect, useRef } from 'react';
import { refetch } from '../api/calls';
import { useAccount } from './useAccount';

/** The later fetch is for a server whose clock is a little behind the device's. */
const FETCH_AFTER_MS = [0, 90_000];

/** No event marks the company's midnight, yet discounts, states and today's visits change with it. */
export function useTurnOfDay(): void {
  const { today } = useAccount();
  const shownDay = useRef(today);
  useEffect(() => {
    if (shownDay.current === today) return;
    shownDay.current = today;
    const timers = FETCH_AFTER_MS.map((delay) => setTimeout(() => refetch([...TOPICS]), delay));
    return () => timers.forEach(clearTimeout);
  }, [today]);
}
