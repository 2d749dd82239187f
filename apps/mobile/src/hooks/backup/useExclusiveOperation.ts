import { useState } from 'react';
import { useOperation, type Operation } from '../app/useOperation';

type ExclusiveOperation = { isRunning: boolean; startOperation: (operation: Operation) => void };

/** Like `useOperation`, but ignores calls while one runs: a second picker or share sheet throws. */
export function useExclusiveOperation(): ExclusiveOperation {
  const runOperation = useOperation();
  const [isRunning, setIsRunning] = useState(false);

  function startOperation(operation: Operation): void {
    if (isRunning) return;
    setIsRunning(true);
    runOperation(async context => {
      try {
        await operation(context);
      } finally {
        setIsRunning(false);
      }
    });
  }

  return { isRunning, startOperation };
}
