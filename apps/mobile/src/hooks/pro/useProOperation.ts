import { useNavigation } from '@react-navigation/native';
import { isProActive } from '@/application/pro/entitlement';
import { useAppContext } from '../app/useAppContext';
import { useOperation, type Operation } from '../app/useOperation';

/**
 * Like `useOperation`, but opens the Paywall for a free user. When the Paywall closes, the
 * operation runs if Pro has become active, and is discarded otherwise.
 */
export function useProOperation(): (operation: Operation) => void {
  const context = useAppContext();
  const navigation = useNavigation();
  const runOperation = useOperation();

  return operation => {
    if (isProActive(context)) return runOperation(operation);
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (isProActive(context)) runOperation(operation);
    });
    navigation.navigate('Paywall');
  };
}
