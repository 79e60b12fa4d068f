import { useTranslation } from 'react-i18next';
import type { Partner, PartnerType } from '../../services/api/generated';
import { Avatar, BottomSheet, ListRow, type ButtonProps } from '../common';
import { ORGANISATION_ICONS } from '../Organisation/organisationTypes';
import { PartnerList } from './PartnerList';

interface PartnerSheetProps {
  type: PartnerType;
  emptyAction?: ButtonProps;
  onSelect(partner: Partner): void;
  onClose(): void;
}

/** Selects one partner and closes. */
export function PartnerSheet({
  type,
  emptyAction,
  onSelect,
  onClose,
}: PartnerSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t(`partners.choose.${type}`)} hasList onClose={onClose}>
      <PartnerList
        type={type}
        emptyAction={emptyAction}
        renderPartner={partner => (
          <ListRow
            leading={<Avatar icon={ORGANISATION_ICONS[partner.type]} />}
            title={partner.name}
            subtitle={partner.city}
            hasChevron
            onPress={() => {
              onClose();
              onSelect(partner);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
