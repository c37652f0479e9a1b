import { MAX_COMMENT_LENGTH } from '@ride-hailing/domain/text-limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptic } from '../../services/haptics';
import { colors, radius, space } from '../../theme/theme';
import { Field } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Stack';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

const SCALE = [1, 2, 3, 4, 5];

export interface RatingDraft {
  /** Zero until one is chosen. */
  stars: number;
  comment: string;
}

interface RatingFormProps {
  draft: RatingDraft;
  onChange: (draft: RatingDraft) => void;
}

/** The comment is offered once there are stars for it to go with. */
export function RatingForm({ draft, onChange }: RatingFormProps): ReactElement {
  const { t } = useTranslation();
  const choose = (stars: number): void => {
    haptic('tick');
    onChange({ ...draft, stars });
  };
  return (
    <Stack gap="sm" style={styles.form}>
      <Text role="heading" aria-level={2} variant="strong" centered>
        {t('summary.rating.title')}
      </Text>
      <Row role="radiogroup" aria-label={t('summary.rating.title')} gap="xs" style={styles.scale}>
        {SCALE.map((stars) => (
          <Tappable
            key={stars}
            role="radio"
            aria-checked={stars === draft.stars}
            aria-label={t('summary.rating.stars', { count: stars })}
            onPress={() => choose(stars)}
            style={({ pressed }) => [styles.star, pressed && styles.pressed]}
          >
            {stars <= draft.stars ? (
              <Icon name="star" size={36} fill={colors.arrived} />
            ) : (
              <Icon name="star-outline" size={36} color="secondary" />
            )}
          </Tappable>
        ))}
      </Row>
      {draft.stars > 0 && (
        <Field
          label={t('summary.rating.comment')}
          labelHidden
          placeholder={t('summary.rating.comment')}
          multiline
          maxLength={MAX_COMMENT_LENGTH}
          value={draft.comment}
          onChangeText={(comment) => onChange({ ...draft, comment })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  form: { paddingBottom: space.xs },
  scale: { justifyContent: 'center' },
  star: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.round },
  pressed: { backgroundColor: colors.muted },
});
