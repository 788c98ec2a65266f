import * as z from 'zod';
import { i18n } from '@/i18n';
import { stepsWrittenOn } from '@/rules/flows/lostSteps';
import { withoutOldSong } from '@/rules/music/song';
import type { Flow } from '@/rules/schemas/flow';
import { format } from '@/storage/format';
import { cachedRow } from '../../cachedRow';
import { CACHED_FLOWS_UPGRADES } from '../../flowUpgrades';
import type { Description, Topic } from '../../topic';
import { actions, type FlowActions } from './actions';
import {
  buildsOn,
  FLOW_EDIT_FORMATS,
  flowIdOf,
  supersede,
  unsentCoverOf,
  type FlowEdit,
} from './edits';
import { send } from './send';
import { withEdit } from './show';

export { makesFlow } from './edits';
export { flowAfter } from './show';

export const flows: Topic<Flow[], FlowEdit, FlowActions> = {
  empty: [],
  format: format(z.array(cachedRow<Flow>()), CACHED_FLOWS_UPGRADES),
  async fetch(api) {
    const answer = await api.getList<{ flows: Flow[] }>('/flows');
    return answer.flows.map(withoutOldSong);
  },
  edits: {
    formats: FLOW_EDIT_FORMATS,
    show: (rows, waiting) => waiting.reduce(withEdit, rows),
    send,
    subjectOf: flowIdOf,
    describe,
    deletion: 'deleteFlow',
    supersede,
    buildsOn,
    laneOf: (edit) => (unsentCoverOf(edit) ? 'photos' : 'edits'),
  },
  actions,
};

function describe(edit: FlowEdit): Description {
  const { t } = i18n;
  if (edit.kind === 'deleteFlow')
    return { title: t('notSaved.deletion'), lines: [] };
  const { title, items } = edit.flow;
  if (edit.kind !== 'changeFlow')
    return { title, lines: [t('editor.newTitle')] };
  return {
    title,
    lines: edit.fields.map((field) => t(`notSaved.flow.${field}`)),
    steps: stepsWrittenOn(edit.base_items ?? [], items),
  };
}
