import { useEffect, useState } from 'react';

const LEAVING_MS = 100;

/** One for the whole app, as its window is. */
let lastLeftAt = -Infinity;

/** False while another modal is still leaving, when iOS would refuse to present this one. */
export function useModalTurn(): boolean {
  const [hasTurn, setHasTurn] = useState(false);

  useEffect(() => {
    const wait = lastLeftAt + LEAVING_MS - performance.now();
    const takeTurn = (): void => setHasTurn(true);
    const timer = wait > 0 ? setTimeout(takeTurn, wait) : undefined;
    if (timer === undefined) takeTurn();
    return () => {
      clearTimeout(timer);
      lastLeftAt = performance.now();
    };
  }, []);

  return hasTurn;
}
