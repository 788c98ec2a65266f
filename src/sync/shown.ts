import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Cache } from './cache';
import type { EditList } from './editList';
import { kindOf } from './edits';
import { isSameList, keepIdentity } from './identity';
import type { Edit } from './topic';
import {
  byTopic,
  TOPIC_NAMES,
  topicNamed,
  type AccountData,
  type TopicName,
} from './topics';

/** What screens show: the cache, with the waiting edits applied on top. */
export function createShown(
  cache: Cache,
  list: EditList
): StoreApi<AccountData> {
  const shown = createStore(() => byTopic(cache.get) as AccountData);
  /** What each topic was last made from. A heart must not cost a pass over the flows. */
  const madeFrom = byTopic((): unknown[] => []);

  function update(): void {
    const waiting = byTopic((): Edit[] => []);
    for (const { edit, refusal } of list.entries.getState())
      if (!refusal) waiting[kindOf(edit).topic].push(edit);

    const before = shown.getState();
    const after = byTopic((topic) =>
      dataOf(topic, waiting[topic], before[topic])
    );
    if (TOPIC_NAMES.some((topic) => after[topic] !== before[topic]))
      shown.setState(after as AccountData);
  }

  function dataOf(topic: TopicName, edits: Edit[], before: unknown): unknown {
    const cached = cache.get(topic);
    const sources = [cached, ...edits];
    const known = madeFrom[topic];
    if (isSameList(known, sources)) return before;
    madeFrom[topic] = sources;

    // A tap usually only adds an edit, and then those before it need no replay.
    const onlyAdded =
      known.length > 0 && isSameList(known, sources.slice(0, known.length));
    const start = onlyAdded ? before : cached;
    const toApply = onlyAdded ? edits.slice(known.length - 1) : edits;
    const edited = topicNamed(topic).edits?.show(start, toApply) ?? start;
    return keepIdentity(before, edited);
  }

  update();
  cache.onChange(update);
  list.entries.subscribe(update);
  return shown;
}
