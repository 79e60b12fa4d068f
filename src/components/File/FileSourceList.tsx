import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';
import type {
  FileSource,
  PickedFile,
} from '../../services/device/fileServices';
import {
  MAX_FILE_MEGABYTES,
  MAX_IMAGE_MEGABYTES,
} from '../../services/files/uploadFile';
import { AppText, Avatar, Banner, ListRow, type IconName } from '../common';

const IMAGE_SOURCES: FileSource[] = ['camera', 'gallery'];
const ALL_SOURCES: FileSource[] = [...IMAGE_SOURCES, 'document'];

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  document: 'document-attach-outline',
};

interface FileSourceListProps {
  maxCount: number;
  imagesOnly: boolean;
  onPicked(files: PickedFile[]): void;
}

export function FileSourceList({
  maxCount,
  imagesOnly,
  onPicked,
}: FileSourceListProps) {
  const { t } = useTranslation();
  const { pickFiles, links } = useDevice();
  const showToast = useToast();
  const [problem, setProblem] = useState<
    'denied' | 'possiblyDenied' | 'failed'
  >();

  async function pickFromSource(source: FileSource) {
    setProblem(undefined);
    const result = await pickFiles(source, maxCount);
    if (result.status === 'picked') {
      // The document picker, and the gallery before Android 13, take no limit.
      if (result.files.length > maxCount) {
        showToast(t('files.tooMany', { limit: maxCount }), 'warning');
        result.files.slice(maxCount).forEach(file => file.release());
      }
      onPicked(result.files.slice(0, maxCount));
    } else if (result.status !== 'cancelled') {
      setProblem(result.status);
    } else if (source === 'camera' && Platform.OS === 'ios') {
      // Without the permission iOS shows a black viewfinder, and reports only that it was cancelled.
      setProblem('possiblyDenied');
    }
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: links.openSystemSettings,
  };
  return (
    <>
      {problem && (
        <Banner
          tone={problem === 'possiblyDenied' ? 'info' : 'warning'}
          message={t(`files.problems.${problem}`)}
          action={problem === 'failed' ? undefined : settingsAction}
        />
      )}
      <View>
        {(imagesOnly ? IMAGE_SOURCES : ALL_SOURCES).map(source => (
          <ListRow
            key={source}
            title={t(`files.sources.${source}`)}
            leading={<Avatar icon={SOURCE_ICONS[source]} />}
            hasChevron
            onPress={() => pickFromSource(source)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t(imagesOnly ? 'files.imageLimit' : 'files.limits', {
          imageMegabytes: MAX_IMAGE_MEGABYTES,
          fileMegabytes: MAX_FILE_MEGABYTES,
        })}
      </AppText>
    </>
  );
}
