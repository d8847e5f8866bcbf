import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

/**
 * A scroll view that lets a tap through while the keyboard is up. A plain one spends that tap on closing the keyboard,
 * for everything that is rendered inside it, even a dialog that covers it.
 */
export function Scroller(props: ComponentProps<typeof ScrollView>): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
