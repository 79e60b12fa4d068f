import { ExportScreen } from '../../screens/Transfer/ExportScreen';
import { ImportDetailScreen } from '../../screens/Transfer/ImportDetailScreen';
import { ImportScreen } from '../../screens/Transfer/ImportScreen';
import { MyExportScreen } from '../../screens/Transfer/MyExportScreen';
import type { ImportKind } from '../../services/api/generated';
import { Stack } from '../Stack';
import type { Area } from './area';

export type TransferRoutes = {
  Import: { kind: ImportKind };
  ImportDetail: { kind: ImportKind; importId: string };
  Export: undefined;
  MyExport: undefined;
};

export const transferArea = {
  screens: (
    <>
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportDetail" component={ImportDetailScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="MyExport" component={MyExportScreen} />
    </>
  ),
  moreEntries: [
    {
      group: 'settings',
      titleKey: 'imports.patients.title',
      icon: 'cloud-upload-outline',
      route: { name: 'Import', params: { kind: 'patients' } },
      isVisible: membership =>
        membership?.organisation.type === 'clinic' &&
        membership.permissions.includes('operations.manage'),
    },
    {
      group: 'settings',
      titleKey: 'imports.products.title',
      icon: 'cloud-upload-outline',
      route: { name: 'Import', params: { kind: 'products' } },
      isVisible: membership => membership?.organisation.type === 'store',
    },
    {
      group: 'settings',
      titleKey: 'dataExport.title',
      icon: 'cloud-download-outline',
      route: { name: 'Export', params: undefined },
      isVisible: membership =>
        membership?.permissions.includes('organisation.administer') ?? false,
    },
  ],
} satisfies Area;
