import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  ScrollContent,
} from '../../../components/common';
import type { TabName } from '../../../routes/types';
import type { ImportKind, ListImport } from '../../../services/api/generated';
import { CountsCard } from './CountsCard';
import { ImportStepper } from './ImportStepper';
import { ProblemList } from './ProblemList';

const LIST_TABS: Record<ImportKind, TabName> = {
  patients: 'Patients',
  products: 'Products',
};

export function ResultStep({ listImport }: { listImport: ListImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = listImport;
  return (
    <>
      <ScrollContent>
        <ImportStepper step="done" />
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={t(`imports.${kind}.completed`)}
        />
        <CountsCard listImport={listImport} />
        <ProblemList listImport={listImport} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t(`imports.${kind}.openList`)}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Home', { screen: LIST_TABS[kind] }),
            )
          }
        />
      </ActionBar>
    </>
  );
}
