import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, Toolbar } from '../../../components/common';
import { CASE_STATUSES } from '../../../components/LabCase/caseStatuses';
import { ClinicCaseList } from '../../../components/LabCase/ClinicCaseList';
import type { LabCaseStatusFilter } from '../../../services/api/generated';

export function CasesSegment() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<LabCaseStatusFilter>();
  return (
    <>
      <Toolbar>
        <FilterChips<LabCaseStatusFilter>
          options={[
            { value: 'undelivered', label: t('cases.undelivered') },
            ...CASE_STATUSES.map(value => ({
              value,
              label: t(`cases.statuses.${value}`),
            })),
            { value: 'cancelled', label: t('cases.statuses.cancelled') },
          ]}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <ClinicCaseList status={status} />
    </>
  );
}
