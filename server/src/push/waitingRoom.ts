import { EventEmitter } from 'node:events';

interface Wait<Answer> {
  userId: string;
  phone: EventEmitter;
  look: () => Promise<Answer>;
  isNews: (answer: Answer) => boolean;
}

interface WaitingRoom {
  /** Gives the first look that is news, or the last one when the time is up or the phone closes. */
  hold: <Answer>(wait: Wait<Answer>) => Promise<Answer>;
  wake: (userId: string) => void;
  wakeAll: () => void;
  /** Answers every held request now, and holds no more. */
  close: () => void;
}

/** Where this process's held requests wait. They use no database connection meanwhile. */
export function createWaitingRoom(holdMs: number): WaitingRoom {
  const users = new EventEmitter().setMaxListeners(0);
  let closed = false;

  async function hold<Answer>({
    userId,
    phone,
    look,
    isNews,
  }: Wait<Answer>): Promise<Answer> {
    let over = false;
    let resume = (): void => {};
    const wake = (): void => resume();
    const end = (): void => {
      over = true;
      resume();
    };

    const timer = setTimeout(end, holdMs);
    phone.once('close', end);
    users.on(userId, wake);
    try {
      let answer: Answer;
      do {
        // Made before looking, so that news that comes meanwhile still wakes it.
        const woken = new Promise<void>((resolve) => (resume = resolve));
        answer = await look();
        if (isNews(answer) || closed) break;
        await woken;
      } while (!over && !closed);
      return answer;
    } finally {
      clearTimeout(timer);
      phone.off('close', end);
      users.off(userId, wake);
    }
  }

  function wakeAll(): void {
    for (const userId of users.eventNames()) users.emit(userId);
  }

  return {
    hold,
    wake: (userId) => users.emit(userId),
    wakeAll,
    close: () => {
      closed = true;
      wakeAll();
    },
  };
}
