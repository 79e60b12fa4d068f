import { useTranslation } from 'react-i18next';
import {
  Banner,
  ListCard,
  Screen,
  ScrollContent,
} from '../../components/common';
import { ExplanationRow } from './components/ExplanationRow';

const TOPICS = [
  { name: 'account', icon: 'person-outline' },
  { name: 'patients', icon: 'medkit-outline' },
  { name: 'partners', icon: 'flask-outline' },
  { name: 'public', icon: 'globe-outline' },
  { name: 'permissions', icon: 'camera-outline' },
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'control', icon: 'options-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy.title')}>
      <ScrollContent>
        <Banner
          tone="success"
          icon="shield-checkmark-outline"
          message={t('settings.privacy.summary')}
        />
        <ListCard>
          {TOPICS.map(({ name, icon }) => (
            <ExplanationRow
              key={name}
              icon={icon}
              title={t(`settings.privacy.${name}.title`)}
              body={t(`settings.privacy.${name}.body`)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
