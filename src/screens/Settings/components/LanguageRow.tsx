import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet } from '../../../components/common';
import {
  useUpdateAccountMutation,
  type Locale,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { changeLanguage } from '../../../shared/redux/languageThunks';
import { getLanguage, LANGUAGE_NAMES } from '../../../utils/language/i18n';

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateAccount] = useUpdateAccountMutation();
  const sheet = useDisclosure();

  async function selectLanguage(locale: Locale) {
    // The request finishes before the restart. When it fails, the app's language still changes.
    await updateAccount({ body: { locale } });
    await dispatch(changeLanguage(locale));
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[getLanguage()]}
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={enumValues.Locale.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={getLanguage()}
          onChange={selectLanguage}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
