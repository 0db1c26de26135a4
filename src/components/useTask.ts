import { useRef, useState } from 'react';
import { useServices } from '../services';
import { waitForNextFrame } from './waitForNextFrame';

type TaskRunner = {
  isBusy: boolean;
  /** What the last run threw, until the next run starts. */
  failure: { error: unknown } | null;
  /** `confirm` runs first, and cancels the task by resolving to false. */
  runTask: (task: () => void | Promise<void>, confirm?: () => Promise<boolean>) => Promise<void>;
  clearFailure: () => void;
};

/** Runs slow work after its spinner has been drawn. A call during a run does nothing. */
export function useTask(): TaskRunner {
  const { playHaptic } = useServices();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<TaskRunner['failure']>(null);

  const runTask: TaskRunner['runTask'] = async (task, confirm) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      if (confirm && !(await confirm())) return;
      setFailure(null);
      setIsBusy(true);
      await waitForNextFrame();
      await task();
    } catch (error) {
      playHaptic('error');
      setFailure({ error });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  };

  return { isBusy, failure, runTask, clearFailure: () => setFailure(null) };
}
