export interface OlderFlow {
  items: object[];
}

/** An edit or a draft, with the list that it started from. */
interface WithBase {
  base_items?: object[];
}

type FlowUpgrade = (flow: OlderFlow) => OlderFlow;

/** Version 2 has text steps, sides, holds, and the music's name and length. */
export const addTiming: FlowUpgrade = (flow) => {
  const music = { music_title: null, music_seconds: null };
  const timing = { label: null, side: null, seconds: null };
  const items = flow.items.map((item) => ({ ...timing, ...item }));
  return { ...music, ...flow, items };
};

/** Cached flows, waiting edits and drafts all hold flows, and all follow this list. */
const FLOW_UPGRADES = [addTiming];

export const CACHED_FLOWS_UPGRADES = FLOW_UPGRADES.map(
  (upgrade) => (flows: OlderFlow[]) => flows.map(upgrade)
);

export const FLOW_EDIT_UPGRADES = FLOW_UPGRADES.map(
  (upgrade) => (edit: WithBase & { flow: OlderFlow }) => ({
    ...edit,
    flow: upgrade(edit.flow),
    ...upgradeBase(edit, upgrade),
  })
);

export const FLOW_DRAFT_UPGRADES = FLOW_UPGRADES.map(
  (upgrade) => (draft: WithBase & OlderFlow) => ({
    ...upgrade(draft),
    ...upgradeBase(draft, upgrade),
  })
);

function upgradeBase({ base_items }: WithBase, upgrade: FlowUpgrade): WithBase {
  return { base_items: base_items && upgrade({ items: base_items }).items };
}
