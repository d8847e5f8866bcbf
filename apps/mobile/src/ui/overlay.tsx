import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from '../platform/layer';
import { Button } from './button';
import { useIsWide } from './layout';
import { Screen, ScreenNotices, type ScreenProps } from './screen';
import { Scroller } from './scroller';
import { Text } from './text';
import { size, space, themedStyles } from './theme';

/** A whole screen over the present one. Mount it to open it. */
export function Sheet(props: ScreenProps & { onClose: () => void }): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Layer label={props.title} onClose={props.onClose}>
      <ScreenNotices value={null}>
        <Screen {...props} />
      </ScreenNotices>
    </Layer>
  );
}

type DialogProps = {
  title: string;
  message?: string;
  onClose(): void;
  /** Buttons, one under another. */
  actions?: ReactNode;
  children?: ReactNode;
};

/** A question or a short list, within the thumb's reach. Mount it to open it. */
export function Dialog({ title, message, onClose, actions, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: insets.top + size.touch }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[styles.panel, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          <Scroller>
            <View style={styles.block}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text>{message}</Text> : null}
            </View>
            {children}
            {actions ? <View style={[styles.block, !children && styles.joined]}>{actions}</View> : null}
          </Scroller>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colors.sheet,
    borderTopWidth: 4,
    borderColor: colors.ink,
  },
  joined: { paddingTop: 0 },
  block: { padding: space.l, gap: space.m },
}));

type ConfirmProps = { title: string; message: string; yes: string; no: string; onYes(): unknown; onNo(): void };

/** Asks before something is lost. The safe answer is the main button. */
export function Confirm({ title, message, yes, no, onYes, onNo }: ConfirmProps): ReactElement {
  return (
    <Dialog
      title={title}
      message={message}
      onClose={onNo}
      actions={
        <>
          <Button label={no} onPress={onNo} />
          <Button kind="danger" label={yes} onPress={onYes} />
        </>
      }
    />
  );
}
