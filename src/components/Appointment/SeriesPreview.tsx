import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import { formatInstantDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText, Button, DenseRow, InlineQueryView, ListRow } from '../common';
import { isAtFreeTime, type PlannedVisit } from './seriesForm';
import type { SeriesPreviewState } from './useSeriesPreview';

interface SeriesVisitRowProps {
  visit: PlannedVisit;
  preview: SeriesPreviewState;
}

function SeriesVisitRow({ visit, preview }: SeriesVisitRowProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const dateTime = formatInstantDateTime(visit.start, timeZone);
  const freeDateTime =
    visit.nearestFreeStart &&
    formatInstantDateTime(visit.nearestFreeStart, timeZone);

  if (isAtFreeTime(visit)) {
    return <ListRow icon="checkmark-circle-outline" title={dateTime} />;
  }
  if (visit.isAdjusted) {
    return (
      <DenseRow
        icon={
          freeDateTime ? 'swap-horizontal-outline' : 'remove-circle-outline'
        }
        title={freeDateTime ?? dateTime}
        subtitle={
          freeDateTime
            ? t('schedule.series.movedFrom', { dateTime })
            : t('schedule.series.skipped')
        }
        action={
          <Button
            variant="text"
            label={t('schedule.undo')}
            onPress={() => preview.restoreVisit(visit)}
          />
        }
      />
    );
  }
  return (
    <DenseRow
      icon="alert-circle-outline"
      iconColor="danger"
      title={dateTime}
      subtitle={
        freeDateTime
          ? t('schedule.series.nearest', { dateTime: freeDateTime })
          : t('schedule.series.noFreeTime')
      }
      alert={joinDetails(
        visit.hasConflict && t('schedule.series.problems.conflict'),
        ...visit.warnings.map(({ code }) =>
          t(`schedule.series.problems.${code}`),
        ),
      )}
      action={
        <Button
          variant="text"
          label={
            freeDateTime ? t('schedule.series.move') : t('schedule.series.skip')
          }
          onPress={() => preview.adjustVisits([visit])}
        />
      }
    />
  );
}

export function SeriesPreview({ preview }: { preview: SeriesPreviewState }) {
  const { t } = useTranslation();
  if (preview.query.isUninitialized) {
    return (
      <AppText color="textSecondary">{t('schedule.series.incomplete')}</AppText>
    );
  }
  return (
    <InlineQueryView
      query={preview.query}
      errorMessage={t('schedule.series.unavailable')}
    >
      {() => (
        <View>
          {preview.visits.map(visit => (
            <SeriesVisitRow key={visit.start} visit={visit} preview={preview} />
          ))}
        </View>
      )}
    </InlineQueryView>
  );
}
