import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ToothSurface } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { colors, radii, sizes } from '../../styles';
import {
  AppText,
  ConflictNote,
  FieldFrame,
  Touchable,
  type FieldProps,
} from '../common';

/** The form value is an array of surfaces, or undefined for none. */
export function SurfacesField<Values extends FieldValues>({
  control,
  name,
  label,
}: Pick<FieldProps<Values>, 'control' | 'name' | 'label'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const surfaces: ToothSurface[] = field.value ?? [];

  function toggleSurface(toggled: ToothSurface) {
    field.onChange(
      enumValues.ToothSurface.filter(surface =>
        surface === toggled
          ? !surfaces.includes(surface)
          : surfaces.includes(surface),
      ),
    );
  }

  function renderSurface(surface: ToothSurface) {
    const isSelected = surfaces.includes(surface);
    return (
      <Touchable
        key={surface}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${label}: ${t(`plans.surfaceNames.${surface}`)}`}
        style={[styles.surface, isSelected && styles.selectedSurface]}
        onPress={() => toggleSurface(surface)}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          isCentered
        >
          {surface}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      <View style={styles.surfaces}>
        {enumValues.ToothSurface.map(renderSurface)}
      </View>
      <ConflictNote
        name={name}
        formatValue={(value: ToothSurface[]) => value.join('')}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  surfaces: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  surface: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedSurface: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
