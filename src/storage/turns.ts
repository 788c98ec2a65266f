type InTurn = <Result>(step: () => Promise<Result>) => Promise<Result>;

/** Runs steps one at a time, in the order asked. One that fails does not stop the next. */
export function takeTurns(): InTurn {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (step) => {
    const turn = lastTurn.then(step, step);
    lastTurn = turn;
    return turn;
  };
}
