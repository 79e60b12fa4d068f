import { StyleSheet } from 'react-native';
import {
  AppText,
  ListRow,
  OptionSheet,
  type SelectionProps,
} from '../../../components/common';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

interface OptionRowProps extends SelectionProps<string> {
  title: string;
  isMuted?: boolean;
}

/** A setting with its current value, which opens a sheet of the other values. */
export function OptionRow({ isMuted, ...sheetProps }: OptionRowProps) {
  const { title, options, value } = sheetProps;
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={title}
        trailing={
          <AppText
            variant={isMuted ? 'body' : 'value'}
            color={isMuted ? 'textSecondary' : 'primary'}
            numberOfLines={2}
            style={styles.value}
          >
            {options.find(option => option.value === value)?.label}
          </AppText>
        }
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%' },
});
