import type { PoseKind } from '@/rules/schemas/pose';
import {
  toggled,
  type PoseFilter,
  type ShapeTag,
  type StatusOrNone,
} from '@/rules/search/filter';

/** One thing that "Find by shape" offers. */
export interface FilterOption {
  label:
    `shapes.tags.${ShapeTag}` | `kind.${PoseKind}` | `status.${StatusOrNone}`;
  isChosen: boolean;
  /** The filter after a tap on it. */
  next: PoseFilter;
}

export function tagOption(filter: PoseFilter, tag: ShapeTag): FilterOption {
  return {
    label: `shapes.tags.${tag}`,
    isChosen: filter.tags.includes(tag),
    next: { ...filter, tags: toggled(filter.tags, tag) },
  };
}

export function kindOption(filter: PoseFilter, kind: PoseKind): FilterOption {
  return {
    label: `kind.${kind}`,
    isChosen: filter.kinds.includes(kind),
    next: { ...filter, kinds: toggled(filter.kinds, kind) },
  };
}

export function statusOption(
  filter: PoseFilter,
  status: StatusOrNone
): FilterOption {
  return {
    label: `status.${status}`,
    isChosen: filter.statuses.includes(status),
    next: { ...filter, statuses: toggled(filter.statuses, status) },
  };
}

export function chosenOptions(filter: PoseFilter): FilterOption[] {
  return [
    ...filter.tags.map((tag) => tagOption(filter, tag)),
    ...filter.kinds.map((kind) => kindOption(filter, kind)),
    ...filter.statuses.map((status) => statusOption(filter, status)),
  ];
}
