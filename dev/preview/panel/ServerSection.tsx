import axios from 'axios';
import {useEffect, useState} from 'react';
import {
  SWITCHES_PATH,
  type FakeServerSwitches,
} from '../../fake-server/switches';
import {Choice, Section} from './fields';

export function ServerSection({serverUrl}: {serverUrl: string}) {
  const url = serverUrl + SWITCHES_PATH;
  const [switches, setSwitches] = useState<FakeServerSwitches>();
  const updateSwitches = (changes: Partial<FakeServerSwitches>) =>
    axios.patch(url, changes).then(({data}) => setSwitches(data));

  useEffect(() => {
    axios.get(url).then(({data}) => setSwitches(data));
  }, [url]);

  return (
    switches && (
      <Section title="Fake server">
        <Choice
          label="Status"
          value={switches.isOffline}
          options={{Up: false, Offline: true}}
          onChange={isOffline => updateSwitches({isOffline})}
        />
        <Choice
          label="Latency"
          value={switches.latencyMs}
          options={{None: 0, '2 s': 2000, '60 s': 60_000}}
          onChange={latencyMs => updateSwitches({latencyMs})}
        />
        <Choice
          label="Tokens"
          value={switches.isUnauthorized}
          options={{Accepted: false, 'Always 401': true}}
          onChange={isUnauthorized => updateSwitches({isUnauthorized})}
        />
      </Section>
    )
  );
}
