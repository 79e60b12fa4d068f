import { useTranslation } from 'react-i18next';
import { Banner } from '../common';
import type { SeriesPreviewState } from './useSeriesPreview';

/** Stays above the submit button, because the rows of the preview can be scrolled out of view. */
export function SeriesBanner({
  preview: { unresolvedVisits, adjustVisits },
  isRefused,
}: {
  preview: SeriesPreviewState;
  isRefused: boolean;
}) {
  const { t } = useTranslation();
  const movableVisits = unresolvedVisits.filter(
    visit => visit.nearestFreeStart !== null,
  );
  return (
    <Banner
      tone={isRefused ? 'danger' : 'warning'}
      message={t('schedule.series.notFree', { count: unresolvedVisits.length })}
      detail={isRefused ? t('schedule.series.nothingBooked') : undefined}
      action={
        movableVisits.length > 0
          ? {
              label: t('schedule.series.useNearest'),
              onPress: () => adjustVisits(movableVisits),
            }
          : undefined
      }
    />
  );
}
