import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { Button } from '../common';
import { MAX_ATTACHMENT_COUNT } from './attachment';
import { UploadSheet, type UploadSheetProps } from './UploadSheet';

interface UploadButtonProps extends Pick<
  UploadSheetProps,
  'imagesOnly' | 'onUploaded'
> {
  label: string;
  /** The number of files that can be picked at once. */
  maxCount?: number;
}

export function UploadButton({
  label,
  maxCount = MAX_ATTACHMENT_COUNT,
  ...sheetProps
}: UploadButtonProps) {
  const sheet = useDisclosure();
  return (
    <>
      <Button
        label={label}
        icon={sheetProps.imagesOnly ? 'camera-outline' : 'attach-outline'}
        variant="outline"
        isDisabled={maxCount < 1}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <UploadSheet
          {...sheetProps}
          title={label}
          maxCount={maxCount}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
