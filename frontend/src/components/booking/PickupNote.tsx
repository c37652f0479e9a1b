import { MAX_PICKUP_NOTE_LENGTH } from '@ride-hailing/domain/text-limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBookingDraft } from '../../store/booking-draft';
import { radius, sizes } from '../../theme/theme';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { IconButton } from '../kit/IconButton';
import { ModalSheet } from '../kit/ModalSheet';

/** The note is kept as it is typed, so closing its sheet in any way loses nothing. */
export function PickupNote(): ReactElement {
  const { t } = useTranslation();
  const note = useBookingDraft((draft) => draft.pickupNote);
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  const hasNote = note.trim() !== '';
  return (
    <>
      <IconButton
        icon={hasNote ? 'chatbubble-ellipses' : 'chatbubble-ellipses-outline'}
        color={hasNote ? 'green' : 'ink'}
        label={hasNote ? t('booking.note.edit', { note }) : t('booking.note.add')}
        size={sizes.control}
        onPress={() => setEditing(true)}
        style={styles.button}
      />
      {editing && (
        <ModalSheet
          title={t('booking.note.title')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Field
            label={t('booking.note.title')}
            labelHidden
            hint={t('booking.note.hint')}
            placeholder={t('booking.note.placeholder')}
            value={note}
            onChangeText={(pickupNote) => useBookingDraft.setState({ pickupNote })}
            maxLength={MAX_PICKUP_NOTE_LENGTH}
            multiline
            autoFocus
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.button } });
