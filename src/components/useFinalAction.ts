import { useRef, useState } from 'react';
import { useServices } from '../services';

/** Resolves to true when it stored its change. */
export type FinalAction = () => boolean | Promise<boolean>;

type FinalActionRunner = {
  runAction: (action: FinalAction) => Promise<void>;
  isRunning: boolean;
  isFinished: boolean;
};

/** Runs a screen's save or delete. Calls during a run or after a success do nothing, so a double tap writes once. */
export function useFinalAction(): FinalActionRunner {
  const { playHaptic } = useServices();
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  async function runAction(action: FinalAction): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    let isStored = false;
    try {
      isStored = await action();
    } finally {
      isLockedRef.current = isStored;
      setIsRunning(false);
    }
    if (!isStored) return;
    playHaptic('success');
    setIsFinished(true);
  }

  return { runAction, isRunning, isFinished };
}
