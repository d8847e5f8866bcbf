import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type Props = { label: string; onClose(): void; children: ReactNode };

/**
 * Covers the app for as long as it is mounted. On iOS a `Modal` is a presented view controller, which must have
 * gone before the one under it goes or another comes; here a question and its sheet go at once.
 */
export function Layer({ label, onClose, children }: Props): ReactElement {
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
