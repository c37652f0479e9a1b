import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { colors, floating, radius, space } from '../../theme/theme';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';

/** The top of Sign-in. The picture takes whatever height the form leaves, down to the logo alone. */
export function Welcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.frame}>
        <Image
          aria-hidden
          source={require('../../../assets/welcome.webp')}
          resizeMode="cover"
          style={styles.picture}
        />
        <Row gap="sm" style={styles.brand}>
          <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
          <Text variant="strong">{t('common.appName')}</Text>
        </Row>
      </View>
      <Stack gap="sm">
        <Text role="heading" variant="display">
          {t('auth.headline')}
        </Text>
        <Text color="secondary">{t('auth.pitch')}</Text>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, maxHeight: 420, marginTop: space.md, borderRadius: radius.sheet, overflow: 'hidden' },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  brand: {
    ...floating,
    alignSelf: 'flex-start',
    margin: space.md,
    padding: 6,
    paddingRight: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  logo: { width: 32, height: 32, borderRadius: 10 },
});
