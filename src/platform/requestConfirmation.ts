import { Alert } from 'react-native';
import type { ConfirmationRequest } from '../services';

export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = request;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android's back button and a tap outside dismiss the dialog without pressing a button.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
