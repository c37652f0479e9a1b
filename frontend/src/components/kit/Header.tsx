import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { column, sizes, space } from '../../theme/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** Shows a back button. Without one the title is large, as at the top of a tab. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function Header({ title, onBack, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={[styles.header, !onBack && styles.large]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {title ? (
        <Text role="heading" variant={onBack ? 'title' : 'display'} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...column, minHeight: sizes.control, paddingHorizontal: space.xl, paddingVertical: space.md },
  large: { paddingTop: space.xxl },
  title: { flex: 1 },
});
