import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeFailure } from '../locales/failures';
import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { size, space, themedStyles, useColors } from './theme';

type EmptyProps = { icon: Glyph; title: string; message?: string; action?: ReactNode };

export function Empty({ icon, title, message, action }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.frame}>
        <Icon glyph={icon} color="ink" size={32} />
      </View>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text color="quiet" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={useColors().ink} />
    </View>
  );
}

export function Failed({
  error,
  onRetry,
  children,
}: {
  error: unknown;
  onRetry(): unknown;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty
      icon={CircleAlert}
      title={t('failed')}
      message={describeFailure(error)}
      action={
        <>
          <Button kind="secondary" label={t('retry')} onPress={onRetry} />
          {children}
        </>
      }
    />
  );
}

export type Loadable<Value> =
  { state: 'loading' } | { state: 'failed'; error: unknown; retry(): void } | { state: 'ready'; value: Value };

/** Shows a value once it is there, and until then its loading or error state. */
export function Loaded<Value>({
  from,
  children,
}: {
  from: Loadable<Value>;
  children(value: Value): ReactNode;
}): ReactNode {
  if (from.state === 'ready') return children(from.value);
  return from.state === 'loading' ? <Loading /> : <Failed error={from.error} onRetry={from.retry} />;
}

const useStyles = themedStyles((colors) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.xl },
  frame: {
    padding: space.l,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.ink,
    borderRadius: size.radius,
  },
  centred: { textAlign: 'center' },
}));
