import { EventEmitter } from 'node:events';
import { expect, it } from 'vitest';
import { createWaitingRoom } from '../waitingRoom';

const AN_HOUR = 3_600_000;

const waitThatSees = (...looks) => ({
  userId: 'user',
  phone: new EventEmitter(),
  look: async () => looks.shift(),
  isNews: (answer) => answer === 'news',
});

it('answers with the last look when the time is up', async () => {
  const room = createWaitingRoom(1);
  expect(await room.hold(waitThatSees('nothing'))).toBe('nothing');
});

it('lets go of a phone that hangs up', async () => {
  const wait = waitThatSees('nothing');
  const held = createWaitingRoom(AN_HOUR).hold(wait);
  wait.phone.emit('close');
  expect(await held).toBe('nothing');
});

it('does not miss news that comes while it looks', async () => {
  const room = createWaitingRoom(AN_HOUR);
  const held = room.hold(waitThatSees('nothing', 'news'));
  room.wake('user');
  expect(await held).toBe('news');
});
