import { Toast, useToast as useHeroToast } from 'heroui-native/toast';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { DarkScope } from '../theme/DarkScope';

const TOAST_DURATION_MS = 5000;

type ToastAction = { label: string; onPress: () => void };

/** Returns a function that shows a passing message above every screen and sheet. */
export function useToast(): (message: string, action?: ToastAction) => void {
  const { toast } = useHeroToast();
  return useCallback(
    (message, action) => {
      AccessibilityInfo.announceForAccessibility(message);
      toast.show({
        duration: TOAST_DURATION_MS,
        component: props => (
          <Toast
            {...props}
            className="flex-row items-center gap-2 rounded-input bg-inverse px-4 py-1"
          >
            <DarkScope>
              <Text className="flex-1 py-3">{message}</Text>
              {action && (
                <Button
                  label={action.label}
                  variant="plain"
                  size="small"
                  onPress={() => {
                    props.hide(props.id);
                    action.onPress();
                  }}
                />
              )}
            </DarkScope>
          </Toast>
        ),
      });
    },
    [toast],
  );
}
