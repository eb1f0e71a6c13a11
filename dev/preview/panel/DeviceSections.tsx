import type {ReactNode} from 'react';
import type {ExternalAppCall} from '../../fakes/fakeExternalApps';
import type {PreviewSettings, PreviewState} from '../controls';
import {Choice, Section} from './fields';

const PERMISSION_OPTIONS = {
  Allowed: 'granted',
  Ask: 'requestable',
  Denied: 'blocked',
} as const;

function describeCall(call: ExternalAppCall): string {
  switch (call.type) {
    case 'navigation':
      return `Navigating to ${call.destination.address}`;
    case 'phone':
      return `Calling ${call.phoneNumber}`;
    case 'share':
      return `Shared ${call.fileName}`;
  }
}

interface DeviceSectionsProps {
  phoneWindow: Window;
  state: PreviewState;
  /** Further fields of the Display section. */
  children: ReactNode;
}

export function DeviceSections({
  phoneWindow,
  state,
  children,
}: DeviceSectionsProps) {
  const lastCall = state.externalAppCalls.at(-1);

  function renderSetting<Name extends keyof PreviewSettings>(
    label: string,
    name: Name,
    options: Record<string, PreviewSettings[Name]>,
  ) {
    return (
      <Choice
        label={label}
        value={state.settings[name]}
        options={options}
        onChange={value => phoneWindow.preview.updateSettings({[name]: value})}
      />
    );
  }

  return (
    <>
      <Section title="Phone">
        {renderSetting('Network', 'isOnline', {Online: true, Offline: false})}
        {renderSetting('Position', 'position', {
          'At the stop': 'atStop',
          'Far away': 'farAway',
          'No fix': null,
        })}
        {renderSetting('Storage', 'isDiskFull', {Free: false, Full: true})}
        {renderSetting('Camera', 'isCameraBroken', {
          Working: false,
          Failing: true,
        })}
        {renderSetting('Map', 'mapState', {
          Working: 'working',
          Failing: 'failing',
          'No token': 'unconfigured',
        })}
        {renderSetting('Other apps', 'areExternalAppsAvailable', {
          Installed: true,
          Missing: false,
        })}
        {lastCall && <p role="status">{describeCall(lastCall)}</p>}
      </Section>
      <Section title="Permissions">
        {renderSetting('Camera', 'cameraPermission', PERMISSION_OPTIONS)}
        {renderSetting('Location', 'locationPermission', PERMISSION_OPTIONS)}
        {renderSetting('When asked', 'promptResult', {
          Allow: 'granted',
          Deny: 'blocked',
        })}
      </Section>
      <Section title="Display">
        {renderSetting('Theme', 'colorScheme', {
          System: null,
          Light: 'light',
          Dark: 'dark',
        })}
        {renderSetting('Text size', 'fontScale', {
          '100%': 1,
          '130%': 1.3,
          '200%': 2,
        })}
        {renderSetting('Language', 'languageTag', {
          US: 'en-US',
          UK: 'en-GB',
          Español: 'es-MX',
        })}
        {renderSetting('Safe area', 'safeAreaInsets', {
          Notch: {top: 44, bottom: 24},
          None: {top: 0, bottom: 0},
        })}
        {children}
      </Section>
    </>
  );
}
