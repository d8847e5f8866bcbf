import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Text } from './text';
import { layout, useColors } from './theme';

const styles = StyleSheet.create({
  band: { paddingHorizontal: 4, gap: 0 },
  heading: { flex: 1, paddingVertical: 8 },
  actions: { padding: 12, borderTopWidth: 1 },
  scrim: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#000000A0' },
});

type PageProps = {
  title: string;
  subtitle?: string;
  onClose(): void;
  tool?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
};

/** The ink band, the content, and the actions, which stay above the keyboard. */
export function Page({ title, subtitle, onClose, tool, actions, children }: PageProps): ReactNode {
  const { t } = useTranslation('capture');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.sheet }]}>
      <View style={[layout.row, styles.band, { backgroundColor: colors.band, paddingTop: insets.top }]}>
        <Button kind="band" icon={X} iconOnly label={t('close')} onPress={onClose} />
        <View style={styles.heading}>
          <Text role="heading" kind="title" color="onBand" numberOfLines={2}>
            {title}
          </Text>
          {subtitle && (
            <Text kind="small" color="onBand" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {tool}
      </View>
      <View style={layout.fill}>{children}</View>
      {actions && <View style={[layout.row, styles.actions, { borderColor: colors.rule }]}>{actions}</View>}
      <View style={{ height: insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

/** A page laid over the screen. On Android a modal needs a gesture root of its own. */
export function Sheet(props: PageProps): ReactNode {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={props.title} onRequestClose={props.onClose}>
      <GestureHandlerRootView style={layout.fill}>
        <Page {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

type ConfirmProps = { title: string; message: string; yes: string; no: string; onYes(): unknown; onNo(): void };

export function Confirm({ title, message, yes, no, onYes, onNo }: ConfirmProps): ReactNode {
  const { sheet, rule } = useColors();
  return (
    <Modal transparent aria-label={title} onRequestClose={onNo}>
      <View style={styles.scrim}>
        <View style={[layout.box, layout.padded, { backgroundColor: sheet, borderColor: rule }]}>
          <Text role="heading" kind="title">
            {title}
          </Text>
          <Text>{message}</Text>
          <Button kind="main" label={no} onPress={onNo} />
          <Button label={yes} onPress={onYes} />
        </View>
      </View>
    </Modal>
  );
}
