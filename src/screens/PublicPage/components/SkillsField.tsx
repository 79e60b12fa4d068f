import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  FieldFrame,
  Icon,
  InputBox,
  Touchable,
} from '../../../components/common';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { colors, layout, radii, sizes, spacing } from '../../../styles';
import { appendSkill, type ProfileFormValues } from './profileForm';

const MAX_SKILL_COUNT = inputLimits.saveDentistProfile.skills.maxItems;

export function SkillsField({
  control,
}: {
  control: Control<ProfileFormValues>;
}) {
  const { t } = useTranslation();
  const { field: skills, fieldState } = useController({
    control,
    name: 'skills',
  });
  const { field: newSkill } = useController({ control, name: 'newSkill' });
  const isFull = skills.value.length >= MAX_SKILL_COUNT;

  function addSkill() {
    skills.onChange(appendSkill(skills.value, newSkill.value));
    newSkill.onChange('');
  }

  return (
    <FieldFrame
      fieldRef={skills.ref}
      label={t('publicPage.skills')}
      hint={
        isFull
          ? t('common.errors.limit_reached', { limit: MAX_SKILL_COUNT })
          : undefined
      }
      errorMessage={fieldState.error?.message}
    >
      {!isFull && (
        <InputBox
          aria-label={t('publicPage.skills')}
          placeholder={t('publicPage.skillPlaceholder')}
          value={newSkill.value}
          maxLength={inputLimits.saveDentistProfile.skills.items.maxLength}
          submitBehavior="submit"
          trailing={
            <Button
              variant="text"
              icon="add"
              label={t('common.add')}
              onPress={addSkill}
            />
          }
          onChangeText={newSkill.onChange}
          onSubmitEditing={addSkill}
        />
      )}
      <View style={styles.skills}>
        {skills.value.map(skill => (
          <Touchable
            key={skill}
            aria-label={t('publicPage.removeSkill', { skill })}
            style={styles.skill}
            onPress={() =>
              skills.onChange(skills.value.filter(other => other !== skill))
            }
          >
            <AppText variant="label" color="primary" style={layout.shrink}>
              {skill}
            </AppText>
            <Icon name="close" size={16} color="primary" />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  skills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  skill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTint,
  },
});
