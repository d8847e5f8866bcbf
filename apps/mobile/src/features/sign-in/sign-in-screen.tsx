import { CODE_DIGITS } from '@field-service/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Linking, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HOST } from '../../platform/host';
import { useAppSession } from '../../session';
import { Banner, Button, FieldError, goBack, Icon, size, space, Text, TextField, themedStyles, type } from '../../ui';
import { LanguageRow } from '../settings/language-picker';
import { type SignIn, useSignIn } from './use-sign-in';

const HINTS = { first: 'codeHint', again: 'resent', earlier: 'earlierCode' };

const errorOf = ({ error }: SignIn, field: keyof SignIn['fields']): string | null =>
  error?.field === field ? error.message : null;

function EmailStage({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation('sign-in');
  const [serverShown, setServerShown] = useState(signIn.fields.server === '');
  return (
    <>
      <TextField
        label={t('email')}
        value={signIn.fields.email}
        error={errorOf(signIn, 'email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => signIn.type('email', text)}
        onSubmitEditing={signIn.sendCode}
      />
      <Text color="quiet">{t('emailHint')}</Text>
      {serverShown && (
        <TextField
          label={t('server')}
          value={signIn.fields.server}
          error={errorOf(signIn, 'server')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onChangeText={(text) => signIn.type('server', text)}
        />
      )}
      <Button label={t('sendCode')} onPress={signIn.sendCode} />
      {/* A page belongs to the server that it came from. */}
      {HOST.client === 'phone' && !serverShown && (
        <Button kind="plain" label={t('changeServer')} onPress={() => setServerShown(true)} />
      )}
    </>
  );
}

function CodeStage({ signIn }: { signIn: SignIn }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sign-in');
  const isLong = signIn.digits === CODE_DIGITS.long;
  return (
    <>
      <TextField
        label={t(isLong ? 'longCode' : 'code')}
        value={signIn.fields.code}
        error={errorOf(signIn, 'code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[styles.code, isLong && styles.longCode]}
        onChangeText={(text) => signIn.type('code', text)}
        onSubmitEditing={signIn.submitCode}
      />
      <Text color="quiet" aria-live="polite">
        {t(HINTS[signIn.mail], { email: signIn.fields.email.trim() })}
      </Text>
      <Button label={t('submit')} onPress={signIn.submitCode} />
      <View>
        <Button kind="plain" label={t('resend')} onPress={signIn.sendCode} />
        <Button kind="plain" label={t('otherEmail')} onPress={signIn.changeEmail} />
      </View>
    </>
  );
}

/** A link is spent only by a tap, since mail scanners open links too. */
function LinkStage({ signIn, appLink }: { signIn: SignIn; appLink: string | null }): ReactElement {
  const { t } = useTranslation('sign-in');
  return (
    <>
      <Text variant="heading">{t('link')}</Text>
      {signIn.error && <FieldError message={signIn.error.message} />}
      {appLink && <Button label={t('openApp')} onPress={() => Linking.openURL(appLink)} />}
      <Button kind={appLink ? 'secondary' : 'primary'} label={t('useLink')} onPress={signIn.submitLink} />
    </>
  );
}

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation('sign-in');
  const { account, signedOutBy } = useAppSession();
  const { linkToken, open, again } = useLocalSearchParams<{ linkToken?: string; open?: string; again?: string }>();
  const signIn = useSignIn(linkToken);
  if (account && !linkToken && !again) return <Redirect href="/" />;
  const cause = signedOutBy && t(`refused.${signedOutBy}`, { defaultValue: '' });
  const appLink =
    open === 'phone' && HOST.client === 'web'
      ? `fieldservice://sign-in?linkToken=${encodeURIComponent(linkToken ?? '')}`
      : null;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <View style={[styles.column, styles.masthead]}>
          <View style={styles.mark}>
            <Icon glyph={Refrigerator} color="onBand" size={36} />
          </View>
          <Text role="heading" color="onBand" maxFontSizeMultiplier={1.2} style={styles.name}>
            {t('common:appName')}
          </Text>
          <Text color="onBandQuiet" maxFontSizeMultiplier={1.4}>
            {t('tagline')}
          </Text>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {cause && signIn.stage === 'email' && !signIn.error ? <Banner tone="waiting" message={cause} /> : null}
          <View style={[styles.column, styles.form]}>
            {signIn.stage === 'link' && <LinkStage signIn={signIn} appLink={appLink} />}
            {signIn.stage === 'email' && <EmailStage signIn={signIn} />}
            {signIn.stage === 'code' && <CodeStage signIn={signIn} />}
            {account && <Button kind="plain" label={t('common:cancel')} onPress={goBack} />}
          </View>
          <View style={styles.languages}>
            <LanguageRow />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.band },
  page: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.xl },
  masthead: { flexGrow: 1, justifyContent: 'flex-end', gap: space.xs },
  mark: {
    alignSelf: 'flex-start',
    padding: space.m,
    marginBottom: space.m,
    borderWidth: 2,
    borderColor: colors.onBand,
    borderRadius: size.radius,
  },
  name: { fontSize: 32, lineHeight: 42, fontWeight: '700' },
  sheet: {
    flexGrow: 1,
    backgroundColor: colors.sheet,
    borderTopWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.band,
  },
  form: { gap: space.l },
  languages: { width: '100%', maxWidth: 440, alignSelf: 'center', borderTopWidth: 1, borderColor: colors.rule },
  code: { fontFamily: type.code.fontFamily, fontSize: 24, letterSpacing: 6 },
  longCode: { fontSize: 20, letterSpacing: 0 },
}));
