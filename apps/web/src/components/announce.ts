import { notifications } from '@mantine/notifications';

/** A short confirmation. Failures stay on the page, in an `ErrorAlert`. */
export function announce(message: string) {
  notifications.show({ message, color: 'green', role: 'status', withCloseButton: false });
}
