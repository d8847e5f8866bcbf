import { notifications } from '@mantine/notifications';

export function announce(message: string): void {
  notifications.show({ id: message, message, withCloseButton: false, withBorder: true });
}

/** For an action that has no form to show its failure in. It stays until it is closed. */
export function announceFailure({ message }: Error): void {
  notifications.show({
    id: message,
    message,
    color: 'red',
    autoClose: false,
    withBorder: true,
    closeButtonProps: { 'aria-label': 'Close' },
  });
}
