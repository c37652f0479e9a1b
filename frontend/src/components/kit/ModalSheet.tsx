import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/theme';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SHEET_SURFACE, SheetBody } from './SheetBody';
import { Row } from './Stack';
import { Text } from './Text';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A sheet over the whole app, for a form or a choice. It is open while it is mounted. */
export function ModalSheet({ title, onClose, children, footer }: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} placement="flex-end">
      <Appear fromY={160} style={SHEET_SURFACE}>
        <Row style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        <SheetBody footer={footer} bottom={bottom}>
          {children}
        </SheetBody>
      </Appear>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xl, paddingTop: space.lg, paddingBottom: space.md },
  title: { flex: 1 },
});
