import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles';
import { AppText, Icon, Touchable } from '../common';
import { ApiImage } from './ApiImage';
import { formatFileSize, getFileIcon, type Attachment } from './attachment';
import { FileViewer } from './FileViewer';
import { gridStyles } from './gridStyles';
import { RemoveFileButton } from './RemoveFileButton';

interface FileGridProps<File extends Attachment> {
  files: File[];
  /** For a saved record, ask first with `getRemoveFileConfirmation`. */
  onRemove?(file: File): unknown;
}

function FilePreview({ file }: { file: Attachment }) {
  if (file.isImage) {
    return (
      <ApiImage path={file.path} variant="thumbnail" style={gridStyles.tile} />
    );
  }
  return (
    <View style={[gridStyles.tile, styles.document]}>
      <Icon name={getFileIcon(file)} size={32} />
      <AppText variant="caption" color="textSecondary">
        {formatFileSize(file.size)}
      </AppText>
    </View>
  );
}

/** Thumbnails in three columns, each of which opens the viewer. */
export function FileGrid<File extends Attachment>({
  files,
  onRemove,
}: FileGridProps<File>) {
  const [viewedFileId, setViewedFileId] = useState<string>();
  if (files.length === 0) {
    return null;
  }

  const viewedFile = files.find(file => file.id === viewedFileId);
  return (
    <View style={gridStyles.grid}>
      {files.map(file => (
        <View key={file.id} style={gridStyles.cell}>
          <View>
            <Touchable
              aria-label={file.name}
              onPress={() => setViewedFileId(file.id)}
            >
              <FilePreview file={file} />
              <AppText
                variant="caption"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {file.name}
              </AppText>
            </Touchable>
            {onRemove && (
              <RemoveFileButton
                name={file.name}
                onPress={() => onRemove(file)}
              />
            )}
          </View>
        </View>
      ))}
      {viewedFile && (
        <FileViewer
          files={files}
          file={viewedFile}
          onSelect={file => setViewedFileId(file.id)}
          onClose={() => setViewedFileId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  document: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTint,
  },
});
