import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { SegmentedControl } from '../common';

const ACCOUNT_VIEWS = ['invoices', 'statement'] as const;
export type AccountView = (typeof ACCOUNT_VIEWS)[number];

interface AccountHeaderProps extends PropsWithChildren {
  view: AccountView;
  onChangeView(view: AccountView): void;
}

/** The figures of an account, above the switch between its invoices and its statement. */
export function AccountHeader({
  view,
  onChangeView,
  children,
}: AccountHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {children}
      <SegmentedControl
        options={ACCOUNT_VIEWS.map(value => ({
          value,
          label: t(`patientAccount.views.${value}`),
        }))}
        value={view}
        onChange={onChangeView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
