import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl, Toolbar } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { BookingRequestState } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { RequestList } from './components/RequestList';

export function RequestsScreen() {
  const { t } = useTranslation();
  const { name } = useOrganisation();
  const [state, setState] = useState<BookingRequestState>('pending');
  return (
    <Screen title={t('requests.title')} subtitle={name}>
      <Toolbar>
        <SegmentedControl
          options={enumValues.BookingRequestState.map(value => ({
            value,
            label: t(`requests.states.${value}`),
          }))}
          value={state}
          onChange={setState}
        />
      </Toolbar>
      {/* The key keeps one state's requests from showing in the other's rows while it loads. */}
      <RequestList key={state} state={state} />
    </Screen>
  );
}
