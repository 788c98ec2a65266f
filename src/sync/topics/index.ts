import type { Topic } from '../topic';
import { classes } from './classes';
import { flows } from './flows';
import { inbox } from './inbox';
import { log } from './log';
import { poses } from './poses';
import { profile } from './profile';
import { progress } from './progress';

/** Every kind of synced data. A name is also that of its cache on disk. */
const TOPICS = {
  me: profile,
  catalog: poses,
  progress,
  flows,
  inbox,
  classes,
  log,
};

type Topics = typeof TOPICS;

export type TopicName = keyof Topics;

/** All that the phone keeps of the server. */
export type AccountData = { [Name in TopicName]: Topics[Name]['empty'] };

export type Actions = {
  [Name in TopicName]: ReturnType<Topics[Name]['actions']>;
};

export const TOPIC_NAMES = Object.keys(TOPICS) as TopicName[];

/** For the code that treats all topics alike. */
export function topicNamed(name: TopicName): Topic<unknown> {
  return TOPICS[name] as Topic<unknown>;
}

export function byTopic<Value>(
  valueOf: (name: TopicName) => Value
): Record<TopicName, Value> {
  const entries = TOPIC_NAMES.map((name) => [name, valueOf(name)]);
  return Object.fromEntries(entries) as Record<TopicName, Value>;
}
