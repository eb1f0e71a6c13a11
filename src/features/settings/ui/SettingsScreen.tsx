import {useSession} from '@/entities/session/model/SessionContext';
import {useExternalApps} from '@/entities/stop/ui/useExternalApps';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {
  APPEARANCES,
  LANGUAGE_PREFERENCES,
  updatePreferences,
  usePreferences,
} from '@/shared/preferences';
import {
  Banner,
  CardList,
  Header,
  IconTile,
  ListRow,
  Screen,
  Text,
} from '@/shared/ui';
import {ChoiceRow} from './ChoiceRow';
import {DriverCard} from './DriverCard';
import {LocationRow} from './LocationRow';
import {SignOutRow} from './SignOutRow';
import {UploadsCard} from './UploadsCard';

export function SettingsScreen() {
  const {t} = useTranslation(['settings', 'stop']);
  const {device} = usePlatform();
  const {callPhoneNumber} = useExternalApps();
  const preferences = usePreferences();
  const dispatchPhone = useWork(state => state.organization.dispatch_phone);
  const archiveCount = useSession(state => state.archiveCount);

  return (
    <Screen header={<Header title={t('title')} />}>
      <DriverCard />
      <UploadsCard />
      {archiveCount > 0 && (
        <Banner
          tone="info"
          icon="archive-outline"
          message={t('archives', {count: archiveCount})}
        />
      )}
      <CardList>
        <LocationRow />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('appearance.title')}
          values={APPEARANCES}
          selectedValue={preferences.appearance}
          getLabel={appearance => t(`appearance.${appearance}`)}
          onSelect={appearance => updatePreferences({appearance})}
        />
        <ChoiceRow
          icon="translate"
          title={t('language.title')}
          values={LANGUAGE_PREFERENCES}
          selectedValue={preferences.language}
          getLabel={language => t(`language.${language}`)}
          onSelect={language => updatePreferences({language})}
        />
        {dispatchPhone ? (
          <ListRow
            hasChevron
            leading={<IconTile icon="phone" />}
            title={t('stop:callDispatch')}
            onPress={() => callPhoneNumber(dispatchPhone)}
          />
        ) : null}
      </CardList>
      <CardList>
        <SignOutRow />
      </CardList>
      <Text isCentered variant="detail" color="textSecondary">
        {t('version', {version: device.appVersion, build: device.buildNumber})}
      </Text>
    </Screen>
  );
}
