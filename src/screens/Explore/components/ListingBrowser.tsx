import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FilterChips,
  SearchField,
  Toolbar,
} from '../../../components/common';
import { ORGANISATION_TYPES } from '../../../components/Organisation/organisationTypes';
import { useDevice } from '../../../contexts/DeviceContext';
import { useMembership } from '../../../contexts/SessionContext';
import type { OrganisationType } from '../../../services/api/generated';
import { getCountryName } from '../../../utils/regions';
import { ListingList } from './ListingList';
import { ListingMap } from './ListingMap';
import type { ExploreLocation } from './useExploreLocation';
import { useMapBounds } from './useMapBounds';

interface ListingBrowserProps {
  view: 'list' | 'map';
  location: ExploreLocation;
}

/** The search field and filters, above the list or the map that they share. */
export function ListingBrowser({ view, location }: ListingBrowserProps) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [query, setQuery] = useState('');
  const isPatientView = useMembership() === undefined;
  const [type, setType] = useState<OrganisationType | undefined>(
    isPatientView ? 'clinic' : undefined,
  );
  const { country, position, failure } = location;
  const filters = { country, type, query: query || undefined };
  // The request for the markers needs the bounds, so those load before the map opens.
  const boundsQuery = useMapBounds(filters);

  return (
    <>
      <Toolbar>
        <SearchField
          placeholder={t('explore.search')}
          onSearch={setQuery}
          trailing={
            <Button
              variant="text"
              icon={position ? 'earth-outline' : 'locate-outline'}
              label={position ? t('explore.anywhere') : t('explore.nearMe')}
              onPress={
                position ? location.clearPosition : location.requestPosition
              }
            />
          }
        />
        <FilterChips
          options={ORGANISATION_TYPES.map(value => ({
            value,
            label: t(`explore.types.${value}`),
          }))}
          value={type}
          onChange={setType}
        />
        {failure === 'denied' && (
          <Banner
            tone="warning"
            message={t('explore.locationDenied', {
              country: getCountryName(country),
            })}
            action={{
              label: t('common.openSettings'),
              onPress: links.openSystemSettings,
            }}
            onDismiss={location.dismissFailure}
          />
        )}
        {failure === 'unavailable' && (
          <Banner
            tone="warning"
            message={t('explore.locationUnavailable')}
            action={{
              label: t('common.retry'),
              onPress: location.requestPosition,
            }}
            onDismiss={location.dismissFailure}
          />
        )}
      </Toolbar>
      {view === 'map' ? (
        <ListingMap
          filters={filters}
          position={position}
          boundsQuery={boundsQuery}
        />
      ) : (
        <ListingList
          filters={filters}
          position={position}
          onSelectCountry={location.selectCountry}
        />
      )}
    </>
  );
}
