import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import { useGetPartnerQuery, type Partner } from '../../services/api/generated';
import { QueryView, Screen } from '../common';

interface PartnerLoaderProps {
  partnerId: string | undefined;
  /** The title of the screen while the partner loads. */
  title: string;
  children(partner: Partner | undefined): ReactNode;
}

/** Renders a form screen once the partner that its route names, if any, has loaded. */
export function PartnerLoader({
  partnerId,
  title,
  children,
}: PartnerLoaderProps) {
  const { t } = useTranslation();
  const { id: organisationId } = useOrganisation();
  const partnerQuery = useGetPartnerQuery(
    partnerId ? { organisationId, id: partnerId } : skipToken,
  );
  if (partnerId && !partnerQuery.currentData) {
    return (
      <Screen title={title}>
        <QueryView
          query={partnerQuery}
          notFoundMessage={t('partners.unlisted')}
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return children(partnerQuery.currentData);
}
