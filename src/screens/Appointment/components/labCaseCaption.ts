import type { DenseRowProps } from '../../../components/common';
import type { VisitLabCase } from '../../../services/api/generated';
import { i18n } from '../../../utils/language/i18n';

/** Returns the DenseRow props that show the status of a lab case. */
export function getLabCaseCaption({
  status,
}: VisitLabCase): Pick<DenseRowProps, 'caption' | 'captionColor'> {
  return status === 'delivered'
    ? { caption: i18n.t('schedule.backFromLab'), captionColor: 'success' }
    : {
        caption: i18n.t('schedule.atLab', {
          status: i18n.t(`cases.statuses.${status}`),
        }),
        captionColor: 'warning',
      };
}
