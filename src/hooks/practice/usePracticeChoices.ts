import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import type { PracticeChoices } from '@/rules/practice/choices';
import { useLanguage } from '../useLanguage';

export function usePracticeChoices(): [
  PracticeChoices,
  (change: Partial<PracticeChoices>) => void,
] {
  const { state, choosePractice } = useSession().preferences;
  return [useStore(state, ({ practice }) => practice), choosePractice];
}

/** Whether the phone has said that it has no voice for the app's language. */
export function useLacksVoice(): boolean {
  const { voice } = useServices();
  const language = useLanguage();
  const { data: speaks } = useQuery({
    queryKey: ['voice', language],
    queryFn: () => voice.speaks(language),
    networkMode: 'always',
  });
  return speaks === false;
}
