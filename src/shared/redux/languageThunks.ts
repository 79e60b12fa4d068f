import type { Locale } from '../../services/api/generated';
import { getLayoutDirection, i18n } from '../../utils/language/i18n';
import { languageSelected } from './preferencesSlice';
import type { AppThunk } from './store';

/** Restarts the app when the layout direction changes. */
export function changeLanguage(language: Locale): AppThunk {
  return async (dispatch, _getState, { device, flushStorage }) => {
    dispatch(languageSelected(language));
    await flushStorage();
    await i18n.changeLanguage(language);
    await device.lifecycle.setLayoutDirection(getLayoutDirection());
  };
}

export function restoreLanguage(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const { language } = getState().preferences;
    if (language) {
      await i18n.changeLanguage(language);
      // The system stores the direction apart from the language, and Android's restart can lose that write.
      await device.lifecycle.setLayoutDirection(getLayoutDirection());
    } else {
      await dispatch(
        changeLanguage(device.region.languageCode === 'ar' ? 'ar' : 'en'),
      );
    }
  };
}
