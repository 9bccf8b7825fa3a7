import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useServices } from '@/services/context';

const SETTLE_MS = 600;

/** Reads a message out when it changes on the screen in front, once typing has settled. */
export function useAnnouncement(message: string): void {
  const { announce } = useServices();
  const focused = useIsFocused();
  const said = useRef(message);
  useEffect(() => {
    if (!focused) said.current = message;
    if (said.current === message) return;
    const timer = setTimeout(() => {
      said.current = message;
      announce(message);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [announce, focused, message]);
}
