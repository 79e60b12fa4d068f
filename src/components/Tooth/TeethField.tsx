import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import {
  BottomSheet,
  Button,
  ConflictNote,
  FieldFrame,
  PickerBox,
  type FieldProps,
} from '../common';
import { formatTeeth, toggleTooth } from './teeth';
import { ToothPicker } from './ToothPicker';

/** The form value is an ascending array of FDI numbers. */
export function TeethField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Omit<FieldProps<Values>, 'isRequired'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const teeth: number[] = field.value;

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        icon="tooth-outline"
        text={formatTeeth(teeth)}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={() => field.onChange([])}
      />
      <ConflictNote name={name} formatValue={formatTeeth} />
      {sheet.isOpen && (
        <BottomSheet
          title={label}
          footer={<Button label={t('common.done')} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <ToothPicker
            selectedTeeth={teeth}
            onToggle={tooth => field.onChange(toggleTooth(teeth, tooth))}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}
