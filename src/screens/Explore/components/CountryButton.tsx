import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Icon,
  OptionSheet,
  Touchable,
} from '../../../components/common';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { layout, sizes, spacing } from '../../../styles';
import { getCountryName, listCountryOptions } from '../../../utils/regions';

interface CountryButtonProps {
  country: string;
  onChange(country: string): void;
}

export function CountryButton({ country, onChange }: CountryButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const countryName = getCountryName(country);
  return (
    <>
      <Touchable
        aria-label={`${t('common.country')}: ${countryName}`}
        style={styles.button}
        onPress={sheet.open}
      >
        <Icon name="globe-outline" size={18} color="primary" />
        <AppText
          variant="value"
          color="primary"
          numberOfLines={1}
          style={layout.shrink}
        >
          {countryName}
        </AppText>
        <Icon name="chevron-down" size={14} color="primary" />
      </Touchable>
      {sheet.isOpen && (
        <OptionSheet
          title={t('common.country')}
          options={listCountryOptions()}
          value={country}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
