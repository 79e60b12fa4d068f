import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTopSheet } from '../../contexts/SheetStackContext';
import { useAndroidBackButton } from '../../shared/hooks/useAndroidBackButton';
import { colors, layout, spacing } from '../../styles';
import { AppText, Button, Icon, IconButton, Row } from '../common';
import { formatFileSize, getFileIcon, type Attachment } from './attachment';
import { useShareDownload } from './useShareDownload';
import { ZoomableImage } from './ZoomableImage';

interface FileViewerProps {
  files: Attachment[];
  /** The item of `files` to show. */
  file: Attachment;
  onSelect(file: Attachment): void;
  onClose(): void;
}

function ViewerContent({ files, file, onSelect, onClose }: FileViewerProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const fileIndex = files.indexOf(file);

  function shareFile() {
    return shareDownload({ path: file.path, fileName: file.name });
  }

  function selectAdjacentFile(offset: number) {
    const adjacentFile = files[fileIndex + offset];
    if (adjacentFile) {
      onSelect(adjacentFile);
    }
  }

  return (
    <>
      <Row style={styles.bar}>
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('common.close')}
          onPress={onClose}
        />
        <View style={layout.fill}>
          <AppText
            variant="heading"
            color="onPrimary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {file.name}
          </AppText>
          <AppText variant="caption" color="border">
            {formatFileSize(file.size)}
          </AppText>
        </View>
        <IconButton
          icon="share-social-outline"
          color="onPrimary"
          label={t('common.share')}
          onPress={shareFile}
        />
      </Row>
      {file.isImage ? (
        <ZoomableImage
          key={file.id}
          path={file.path}
          label={file.name}
          onSwipe={selectAdjacentFile}
        />
      ) : (
        <View style={styles.document}>
          <Icon name={getFileIcon(file)} size={96} />
          <Button
            label={t('files.openElsewhere')}
            icon="open-outline"
            onPress={shareFile}
          />
        </View>
      )}
      {files.length > 1 && (
        <Row style={styles.bar}>
          <IconButton
            icon="chevron-back"
            color="onPrimary"
            label={t('common.previous')}
            isDisabled={fileIndex === 0}
            onPress={() => selectAdjacentFile(-1)}
          />
          <AppText
            variant="label"
            color="onPrimary"
            isCentered
            style={layout.fill}
          >
            {t('files.position', {
              fileNumber: fileIndex + 1,
              fileCount: files.length,
            })}
          </AppText>
          <IconButton
            icon="chevron-forward"
            color="onPrimary"
            label={t('common.next')}
            isDisabled={fileIndex === files.length - 1}
            onPress={() => selectAdjacentFile(1)}
          />
        </Row>
      )}
    </>
  );
}

/** Covers the screen while it is mounted, and stacks with the sheets. */
export function FileViewer(props: FileViewerProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTopSheet = useIsTopSheet(isFocused);

  useAndroidBackButton(isTopSheet ? props.onClose : undefined);
  useEffect(() => Keyboard.dismiss(), []);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={props.file.name}
        aria-modal={isTopSheet}
        aria-hidden={!isTopSheet}
        style={[
          StyleSheet.absoluteFill,
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
        onAccessibilityEscape={props.onClose}
      >
        <StatusBar barStyle="light-content" />
        <ViewerContent {...props} />
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.text },
  bar: { padding: spacing.sm },
  document: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
});
