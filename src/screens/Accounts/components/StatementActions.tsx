import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuButton } from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { SharePdfSheet } from '../../../components/File/SharePdfSheet';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { useOrganisation } from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type {
  AdjustmentType,
  PartnerAccount,
  PartnerStatement,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useLinks } from '../../../shared/hooks/useLinks';
import { formatDate } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import { formatMoney } from '../../../utils/money';
import { AdjustmentSheet } from './AdjustmentSheet';

interface StatementActionsProps {
  account: PartnerAccount;
  month: string;
  /** Undefined while it loads. */
  statement: PartnerStatement | undefined;
  onAdjusted(date: string): void;
}

function formatStatementMessage(
  senderName: string,
  { partnerName }: PartnerAccount,
  statement: PartnerStatement,
): string {
  return i18n.t('partnerAccounts.whatsAppMessage', {
    name: partnerName,
    senderName,
    month: formatDate(statement.month, 'month'),
    openingBalance: formatMoney(statement.openingBalance, statement),
    chargeTotal: formatMoney(statement.chargeTotal, statement),
    creditTotal: formatMoney(statement.creditTotal, statement),
    paymentTotal: formatMoney(statement.paymentTotal, statement),
    closingBalance: formatMoney(statement.closingBalance, statement),
  });
}

/** The buttons in the header of a statement. */
export function StatementActions({
  account,
  month,
  statement,
  onAdjusted,
}: StatementActionsProps) {
  const { t } = useTranslation();
  const { id: organisationId, name } = useOrganisation();
  const { openWhatsApp } = useLinks();
  const pdfSheet = useDisclosure();
  const [adjustmentType, setAdjustmentType] = useState<AdjustmentType>();
  const { partnerId, partnerPhone, partnerType, canAdjust } = account;
  const args = { organisationId, partnerId, month };

  return (
    <>
      <CallIcon phone={partnerPhone} />
      {partnerType === 'customer' && partnerPhone && (
        <IconButton
          icon="logo-whatsapp"
          label={t('partnerAccounts.sendOnWhatsApp')}
          isDisabled={!statement}
          onPress={() =>
            statement &&
            openWhatsApp(
              partnerPhone,
              formatStatementMessage(name, account, statement),
            )
          }
        />
      )}
      <IconButton
        icon="share-outline"
        label={t('money.sharePdf')}
        onPress={pdfSheet.open}
      />
      <MenuButton
        title={formatPartnerName(account.partnerName)}
        items={[
          canAdjust && {
            icon: 'add-circle-outline',
            title: t('partnerAccounts.charge.add'),
            onPress: () => setAdjustmentType('charge'),
          },
          canAdjust && {
            icon: 'remove-circle-outline',
            title: t('partnerAccounts.credit.add'),
            onPress: () => setAdjustmentType('credit'),
          },
        ]}
      />
      {pdfSheet.isOpen && (
        <SharePdfSheet
          fileName={`statement-${month}.pdf`}
          getPath={locale =>
            buildApiPath('downloadPartnerStatementPdf', { ...args, locale })
          }
          onClose={pdfSheet.close}
        />
      )}
      {adjustmentType && (
        <AdjustmentSheet
          account={account}
          type={adjustmentType}
          onSaved={onAdjusted}
          onClose={() => setAdjustmentType(undefined)}
        />
      )}
    </>
  );
}
