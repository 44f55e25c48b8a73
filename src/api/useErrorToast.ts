import { useToast } from '@/store/hooks';

import { getErrorCode, getErrorMessage, isApiError } from './errors';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => {
    if (!isApiError(error)) console.error(error);
    showToast(getErrorMessage(error), getErrorCode(error) === 'offline' ? 'offline' : 'error');
  };
}
