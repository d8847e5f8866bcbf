import type { RemoteFile } from '@field-service/client';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFileUri } from '../../session';
import { Icon, size, themedStyles, useColors } from '../../ui';

type Props = {
  file: RemoteFile;
  label: string;
  /** A thumbnail will do. */
  small?: boolean;
  fit?: 'cover' | 'contain';
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
  onError?: () => void;
};

export function Photo({ file, label, small, fit = 'cover', style, onError }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const uri = useFileUri(file, { small });
  return (
    <View style={[styles.frame, style]}>
      {/* Kept out of the image cache, which would outlive a sign-out. */}
      {uri.state === 'ready' && (
        <Image
          source={uri.value}
          alt={label}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onError={onError}
        />
      )}
      {uri.state === 'loading' && <ActivityIndicator aria-label={t('loading')} color={colors.ink} />}
      {uri.state === 'failed' && (
        <View role="img" aria-label={t('photoUnavailable')}>
          <Icon glyph={ImageOff} color="quiet" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    // A browser drops a tap whose target, such as the spinner, is replaced under the finger.
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.desk,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: size.radius,
  },
}));
