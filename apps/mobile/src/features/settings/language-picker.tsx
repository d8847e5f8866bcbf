import { LANGUAGES, type Language } from '@field-service/domain';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage } from '../../locales/language';
import { ChoiceDialog, LinkRow } from '../../ui';

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value: value as Language, label }));

/** Each language is named in itself, so that it can be found from any other. */
export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={Languages}
        title={LANGUAGES[i18n.language as Language]}
        detail={t('language')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          label={t('language')}
          options={OPTIONS}
          value={i18n.language as Language}
          onChange={chooseLanguage}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
