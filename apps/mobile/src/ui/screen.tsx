import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, type Ref, use } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, type ScrollViewInstance, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Scroller } from './scroller';
import { Empty, type Loadable, Loaded } from './states';
import { Text } from './text';
import { size, space, themedStyles } from './theme';

/** What every screen shows under its band, such as the offline banner. */
export const ScreenNotices = createContext<ReactNode>(null);

/** A screen opened from a link has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export type ScreenProps = {
  title: string;
  subtitle?: string;
  /** A tab's screen has neither, and leaves the bottom edge to the tab bar. */
  onBack?: () => void;
  onClose?: () => void;
  /** Icon buttons at the end of the band, in the colour `onBand`. */
  actions?: ReactNode;
  /** The rest of the band: tabs or progress. */
  bandContent?: ReactNode;
  /** Stays at the bottom, above the keyboard. Its children stand side by side if they fit. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  /** Uses the whole of a wide window instead of a column. */
  wide?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  subtitle,
  onBack,
  onClose,
  actions,
  bandContent,
  footer,
  scroll = true,
  scrollRef,
  wide,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const column = [styles.column, !wide && styles.narrow, { paddingLeft: insets.left, paddingRight: insets.right }];
  const bottom = onBack || onClose ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.band, { paddingTop: insets.top }]}>
        <View style={column}>
          <View style={[styles.titleRow, !onBack && !onClose && styles.titleInset]}>
            {onBack && <IconButton label={t('back')} icon={ArrowLeft} color="onBand" onPress={onBack} />}
            {onClose && <IconButton label={t('close')} icon={X} color="onBand" onPress={onClose} />}
            <View style={styles.titles}>
              <Text
                role="heading"
                variant={subtitle ? 'heading' : 'title'}
                color="onBand"
                numberOfLines={2}
                maxFontSizeMultiplier={subtitle ? 1.4 : 1.2}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="onBandQuiet" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
          {bandContent}
        </View>
      </View>
      <View style={column}>{use(ScreenNotices)}</View>
      {scroll ? (
        <Scroller
          ref={scrollRef}
          contentContainerStyle={[column, styles.scrolled, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}
        >
          {children}
        </Scroller>
      ) : (
        <View style={[column, styles.fill, { paddingBottom: footer ? 0 : bottom }]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.s + bottom }]}>
          <View style={[column, styles.footerRow]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.desk },
  band: { backgroundColor: colors.band },
  column: { width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: size.column },
  titleRow: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  titleInset: { paddingLeft: space.l },
  titles: { flex: 1 },
  scrolled: { flexGrow: 1 },
  fill: { flex: 1 },
  footer: {
    backgroundColor: colors.sheet,
    borderTopWidth: 1,
    borderColor: colors.rule,
    paddingHorizontal: space.l,
    paddingTop: space.s,
  },
  footerRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m, rowGap: space.s },
}));

type RecordProps<Value> = {
  title: string;
  from: Loadable<Value | null>;
  gone: string;
  goneMessage?: string;
  children(value: Value): ReactElement;
};

/** The screen of one record, which may be loading, unreadable or no longer on the phone. */
export function RecordScreen<Value>({ title, from, gone, goneMessage, children }: RecordProps<Value>): ReactElement {
  if (from.state === 'ready' && from.value) return children(from.value);
  return (
    <Screen title={title} onBack={goBack}>
      <Loaded from={from}>{() => <Empty icon={ClipboardX} title={gone} message={goneMessage} />}</Loaded>
    </Screen>
  );
}
