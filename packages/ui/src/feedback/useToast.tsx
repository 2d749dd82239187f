import { Toast, useToast as useHeroToast } from 'heroui-native/toast';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../primitives/Text';
import { DarkScope } from '../theme/DarkScope';

const TOAST_DURATION_MS = 5000;

/** Returns a function that shows a temporary message above every screen and sheet. */
export function useToast(): (message: string) => void {
  const { toast } = useHeroToast();
  return useCallback(
    message => {
      AccessibilityInfo.announceForAccessibility(message);
      toast.show({
        duration: TOAST_DURATION_MS,
        component: props => (
          <Toast {...props} className="rounded-input border border-outline bg-inverse p-4">
            <DarkScope>
              <Text>{message}</Text>
            </DarkScope>
          </Toast>
        ),
      });
    },
    [toast],
  );
}
