import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '@/context/AccountContext';
import type { TopicName } from '@/sync/topics';

/** Fetches the topic in the background each time the screen comes into view. */
export function useFreshTopic(topic: TopicName): void {
  const { refetch } = useAccount();
  useFocusEffect(useCallback(() => refetch(topic), [refetch, topic]));
}
