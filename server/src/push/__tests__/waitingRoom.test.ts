import { EventEmitter } from 'node:events';
import { expect, it } from 'vitest';
import { createWaitingRoom } from '../waitingRoom';

const AN_HOUR = 3_600_000;

it('answers with nothing when the time is up', async () => {
  const room = createWaitingRoom(async () => [], 1);
  expect(await room.hold('session', new EventEmitter())).toEqual([]);
});

it('lets go of a phone that hangs up', async () => {
  const phone = new EventEmitter();
  const held = createWaitingRoom(async () => [], AN_HOUR).hold(
    'session',
    phone
  );
  phone.emit('close');
  expect(await held).toEqual([]);
});

it('does not miss a push that is stored while it looks', async () => {
  const looks = [[], ['push']];
  const room = createWaitingRoom(async () => looks.shift(), AN_HOUR);
  const held = room.hold('session', new EventEmitter());
  room.wake('session');
  expect(await held).toEqual(['push']);
});
