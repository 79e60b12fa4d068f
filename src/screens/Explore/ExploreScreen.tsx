import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, Toolbar } from '../../components/common';
import { UpcomingCourseList } from '../../components/Course/UpcomingCourseList';
import { TabScreen } from '../../components/Workspace/TabScreen';
import { useDevice } from '../../contexts/DeviceContext';
import { CountryButton } from './components/CountryButton';
import { ListingBrowser } from './components/ListingBrowser';
import { useExploreLocation } from './components/useExploreLocation';

const VIEWS = ['list', 'map', 'courses'] as const;

export function ExploreScreen() {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const location = useExploreLocation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const views = VIEWS.filter(value => value !== 'map' || MapView);

  return (
    <TabScreen
      title={t('navigation.tabs.Explore')}
      actions={
        <CountryButton
          country={location.country}
          onChange={location.selectCountry}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={views.map(value => ({
            value,
            label: t(`explore.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {view === 'courses' ? (
        <UpcomingCourseList country={location.country} />
      ) : (
        <ListingBrowser view={view} location={location} />
      )}
    </TabScreen>
  );
}
