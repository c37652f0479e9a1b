import type { CountryCode } from 'libphonenumber-js/mobile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../theme/theme';
import { ChoiceSheet } from '../kit/ChoiceSheet';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { countryName, diallingCode, flagOf } from './countries';

interface CountryPickerProps {
  countries: CountryCode[];
  country: CountryCode;
  onChange: (country: CountryCode) => void;
}

function Flag({ country }: { country: CountryCode }): ReactElement {
  return (
    <Text aria-hidden variant="title">
      {flagOf(country)}
    </Text>
  );
}

export function CountryPicker({ countries, country, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = countries.map((value) => ({
    value,
    label: countryName(value),
    leading: <Flag country={value} />,
    detail: diallingCode(value),
  }));
  return (
    <>
      <Tappable
        role="button"
        aria-label={t('auth.countryButton', {
          country: countryName(country),
          diallingCode: diallingCode(country),
        })}
        onPress={() => setIsChoosing(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Flag country={country} />
        <Text variant="strong" numeric>
          {diallingCode(country)}
        </Text>
        <Icon name="chevron-down" size={16} color="secondary" />
      </Tappable>
      {isChoosing && (
        <ChoiceSheet
          title={t('auth.chooseCountry')}
          options={options}
          value={country}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  pressed: { opacity: 0.5 },
});
