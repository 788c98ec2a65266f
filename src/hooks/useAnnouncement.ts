import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Long enough that text which changes with each key is read out once. */
const SETTLE_MS = 400;

/** Has screen readers read the text out when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string): void {
  const { screenReader } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => screenReader.say(text), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [screenReader, text]);
}
