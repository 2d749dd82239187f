import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AppContext } from '@/application/context';
import { useAppContext } from '../app/useAppContext';

/** Tracks an operation that needs the server. Offline it fails at once instead of pausing. */
export function useAccountRequest<Result, Input = void>(
  operation: (context: AppContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useAppContext();
  return useMutation({
    mutationFn: (input: Input) => operation(context, input),
    networkMode: 'always',
    gcTime: 0,
  });
}
