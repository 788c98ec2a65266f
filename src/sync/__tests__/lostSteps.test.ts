import { describe, expect, test } from 'vitest';
import { editedContent } from '@/rules/flows/drafts';
import { flowsOf, itemsOf } from '../../../server/test/flows';
import { describeEdit } from '../edits';
import { flowAfter } from '../topics/flows';
import { loseReply, loseRequest, pass, refuseWith } from './network';
import type { Phone } from './phone';
import { openStudio } from './studio';

const { api, twoPhones, lapsedOffline } = await openStudio();
const [kept, step] = itemsOf(api.poses.mermaid, api.poses.gazelle);
const cued = { ...step, cue: 'Hips up' };

function listedSteps({ notSaved }: Phone) {
  return notSaved
    .filter(({ reason }) => reason === 'step_gone')
    .flatMap(({ edits }) => edits.flatMap((edit) => describeEdit(edit).steps));
}

describe('a cue on a step that another phone removes', () => {
  async function clash() {
    const made = await twoPhones({ items: [step, kept] });
    const { first: writer, second: remover, flowId } = made;
    writer.changeFlow(flowId, { items: [cued, kept] });
    remover.changeFlow(flowId, { items: [kept] });
    return { ...made, writer, remover };
  }

  test('is listed by its writer, if the removal arrived first', async () => {
    const { writer, remover } = await clash();
    await remover.sync();
    await writer.sync();
    await writer.restart();
    expect(listedSteps(writer)).toMatchObject([cued]);
    expect(writer.refusals).toEqual(['step_gone']);
  });

  test.each([
    ['goes through', pass],
    ['is lost once', loseRequest],
    ['loses its reply', loseReply],
  ])('is listed once by a later remover whose request %s', async (_, fate) => {
    const { user, writer, remover, flowId } = await clash();
    await writer.sync();
    remover.network.next(`PUT /flows/${flowId}`, fate);
    await remover.sync();
    expect(listedSteps(remover)).toMatchObject([cued]);
    expect(await flowsOf(user)).toMatchObject([{ items: [kept] }]);
  });

  test('is not listed if it was only being cleared', async () => {
    const { first, second, flowId } = await twoPhones({ items: [cued] });
    first.changeFlow(flowId, { items: [] });
    second.changeFlow(flowId, { items: [step] });
    await first.sync();
    await second.sync();
    expect([...first.notSaved, ...second.notSaved]).toEqual([]);
  });

  test.each([
    ['removed the step too', [kept]],
    ['cleared it again', [step, kept]],
  ])('is not listed if its writer has since %s', async (_, items) => {
    const { writer, remover, flowId } = await clash();
    writer.changeFlow(flowId, { items });
    await remover.sync();
    await writer.sync();
    expect(writer.notSaved).toEqual([]);
  });

  test('is not listed if the removal is refused', async () => {
    const { writer, remover, flowId } = await clash();
    await writer.sync();
    remover.network.next(`PUT /flows/${flowId}`, refuseWith('too_many_items'));
    await remover.sync();
    expect(remover.notSaved).toMatchObject([{ reason: 'too_many_items' }]);
  });

  test('is listed once though the flow changes between two tries', async () => {
    const { writer, remover, flowId } = await clash();
    await writer.sync();
    remover.network.next(`GET /flows/${flowId}`, pass);
    await remover.settled();
    writer.changeFlow(flowId, { description: 'Slowly' });
    await writer.sync();
    await remover.sync();
    expect(remover.refusals).toEqual(['step_gone']);
  });

  test('is not listed again by the next try, once it was discarded', async () => {
    const { writer, remover, flowId } = await clash();
    await writer.sync();
    remover.network.next(`GET /flows/${flowId}`, pass);
    await remover.settled();
    remover.account.outbox.discard(remover.notSaved[0]);
    await remover.sync();
    expect(remover.notSaved).toEqual([]);
  });

  test('keeps its step in the draft that a refused removal opens as', async () => {
    const { writer, remover, flowId } = await clash();
    await writer.sync();
    remover.network.next(`PUT /flows/${flowId}`, refuseWith('too_many_items'));
    await remover.sync();
    const { notSaved, shown } = remover;
    expect(flowAfter(notSaved[0].edits, shown.flows[0]).items).toMatchObject([
      cued,
      kept,
    ]);
  });

  async function arrivesUnderDraft() {
    const made = await twoPhones({ items: [step, kept] });
    const { first: writer, second: remover, flowId } = made;
    remover.actions.flows.changeDraft(flowId, { items: [kept] });
    writer.changeFlow(flowId, { items: [cued, kept] });
    await writer.sync();
    await remover.sync();
    return { remover, flowId };
  }

  test('is there when the draft takes its removal back', async () => {
    const { remover, flowId } = await arrivesUnderDraft();
    remover.actions.flows.changeDraft(flowId, { items: [step, kept] });
    const { shown, flowDrafts } = remover;
    expect(
      editedContent(shown.flows[0], flowDrafts[flowId]).items
    ).toMatchObject([cued, kept]);
  });

  test('is listed if it arrives while the removal is in a draft', async () => {
    const { remover, flowId } = await arrivesUnderDraft();
    remover.actions.flows.changeDraft(flowId, { items: [] });
    remover.actions.flows.keepLostSteps(flowId);
    expect(listedSteps(remover)).toMatchObject([cued]);
  });

  test('opens with its step back in its place', async () => {
    const { writer, remover } = await clash();
    await remover.sync();
    await writer.sync();
    const { items } = flowAfter(
      writer.notSaved[0].edits,
      writer.shown.flows[0]
    );
    expect(items).toMatchObject([cued, kept]);
  });
});

test('a hold that this phone saved on a step that its draft removes is not listed', async () => {
  const { first: phone, flowId } = await twoPhones({ items: [step, kept] });
  phone.actions.flows.changeDraft(flowId, { items: [kept] });
  phone.changeFlow(flowId, { items: [{ ...step, seconds: 3 }, kept] });
  phone.actions.flows.keepLostSteps(flowId);
  expect(phone.notSaved).toEqual([]);
});

describe("a draft's cue on a step whose addition was refused", () => {
  async function refusedUnderDraft() {
    const { user, phone, flowId } = await lapsedOffline();
    phone.changeFlow(flowId, { items: [step] });
    phone.actions.flows.changeDraft(flowId, { items: [cued] });
    await phone.sync();
    return { user, phone, flowId };
  }

  test.each([
    ['the steps', { items: [kept] }],
    ['the title', { title: 'Showcase' }],
  ])('is listed once the draft changes %s', async (_, change) => {
    const { phone, flowId } = await refusedUnderDraft();
    phone.actions.flows.changeDraft(flowId, change);
    expect(listedSteps(phone)).toMatchObject([cued]);
  });

  test('is listed when the draft is saved', async () => {
    const { phone, flowId } = await refusedUnderDraft();
    phone.actions.flows.keepLostSteps(flowId);
    expect(listedSteps(phone)).toMatchObject([cued]);
  });

  test('stays in a draft that takes the step back, also once Premium is renewed', async () => {
    const { user, phone, flowId } = await refusedUnderDraft();
    phone.actions.flows.changeDraft(flowId, { items: [cued] });
    await api.setTier(user.id, 'premium');
    await phone.sync();

    const content = editedContent(
      phone.shown.flows[0],
      phone.flowDrafts[flowId]
    );
    expect([content.items, phone.notSaved]).toMatchObject([[cued], []]);
  });
});
