import {useEffect, useRef, useState} from 'react';
import {PREVIEW_READY_EVENT, type PreviewState} from '../controls';
import {CameraSection} from './CameraSection';
import {DeviceSections} from './DeviceSections';
import {Choice, Section} from './fields';
import {LoginSection} from './LoginSection';
import {ServerSection} from './ServerSection';

const SCREEN_HEIGHTS: Record<number, number> = {320: 568, 390: 844, 430: 932};

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [width, setWidth] = useState(390);
  const [phone, setPhone] = useState<{window: Window; state: PreviewState}>();

  useEffect(() => {
    function connectPhone() {
      const phoneWindow = frameRef.current?.contentWindow;
      if (phoneWindow) {
        const readState = () =>
          setPhone({
            window: phoneWindow,
            state: phoneWindow.preview.getState(),
          });
        phoneWindow.preview.subscribe(readState);
        readState();
      }
    }
    window.addEventListener(PREVIEW_READY_EVENT, connectPhone);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, connectPhone);
  }, []);

  const insets = phone?.state.settings.safeAreaInsets;
  return (
    <main>
      <div className="phone" style={{width, height: SCREEN_HEIGHTS[width]}}>
        <iframe ref={frameRef} title="Runsheet" src={location.pathname} />
        {insets && insets.top > 0 && <div className="camera-cutout" />}
        {insets && insets.bottom > 0 && <div className="home-indicator" />}
      </div>
      {phone && (
        <aside aria-label="Phone simulator">
          <header>
            <h1>Runsheet preview</h1>
            <p>
              The real app, on simulated hardware. Pick a login, start a run,
              open a stop, and click its labels to scan them.
            </p>
          </header>
          <div className="sections">
            <LoginSection phoneWindow={phone.window} />
            <CameraSection
              controls={phone.window.preview}
              state={phone.state}
            />
            <DeviceSections phoneWindow={phone.window} state={phone.state}>
              <Choice
                label="Width"
                value={width}
                options={{'320': 320, '390': 390, '430': 430}}
                onChange={setWidth}
              />
            </DeviceSections>
            {import.meta.env.VITE_HAS_SERVER_SWITCHES && (
              <ServerSection serverUrl={phone.state.settings.serverUrl} />
            )}
            <Section title="App">
              <div className="buttons">
                <button onClick={() => phone.window.location.reload()}>
                  Kill and reopen
                </button>
                <button onClick={phone.window.preview.enterForeground}>
                  Return to foreground
                </button>
                <button onClick={phone.window.preview.resetPhone}>
                  Erase phone
                </button>
              </div>
            </Section>
          </div>
        </aside>
      )}
    </main>
  );
}
