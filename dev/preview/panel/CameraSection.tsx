import {useEffect, useState} from 'react';
import type {PreviewControls, PreviewState} from '../controls';
import {Choice, Section} from './fields';

const LABEL_VISIBLE_MS = 700;
const UNKNOWN_CODE = 'XX-0000-9';

interface CameraSectionProps {
  controls: PreviewControls;
  state: PreviewState;
}

export function CameraSection({controls, state}: CameraSectionProps) {
  const {openTasks, currentTaskId, visibleLabel, settings} = state;
  // A manual selection lasts until the driver moves on to another stop.
  const [selection, setSelection] = useState<{
    id: string;
    currentTaskId: string | null;
  }>();
  const taskId =
    selection?.currentTaskId === currentTaskId ? selection.id : currentTaskId;
  const task = openTasks.find(({id}) => id === taskId) ?? openTasks[0];

  useEffect(() => {
    if (visibleLabel !== null) {
      const timer = setTimeout(
        controls.setVisibleLabel,
        LABEL_VISIBLE_MS,
        null,
      );
      return () => clearTimeout(timer);
    }
  }, [controls, visibleLabel]);

  return (
    <Section title="Camera">
      {task && (
        <>
          <select
            aria-label="Stop or packing order"
            value={task.id}
            onChange={event =>
              setSelection({id: event.target.value, currentTaskId})
            }>
            {openTasks.map(({id, title}) => (
              <option key={id} value={id}>
                {title}
              </option>
            ))}
          </select>
          <fieldset
            className="buttons"
            disabled={!state.isBarcodeCameraMounted}>
            {task.labels.map(({code, isScanned}, index) => (
              <button
                key={index}
                data-scanned={isScanned}
                onClick={() => controls.setVisibleLabel(code)}>
                <code>{code}</code>
              </button>
            ))}
            <button onClick={() => controls.setVisibleLabel(UNKNOWN_CODE)}>
              Unknown label
            </button>
          </fieldset>
        </>
      )}
      <p>
        {state.isBarcodeCameraMounted
          ? 'Click a label to hold it in front of the camera.'
          : 'Open a scan screen, then click a label here.'}
      </p>
      <Choice
        label="Document scanner"
        value={settings.scannerResult}
        options={{
          'Bill of lading': 'billOfLading',
          '3 pages': 'threePages',
          Sideways: 'sideways',
          Corrupt: 'corrupt',
          Cancelled: 'cancelled',
          Unavailable: 'unavailable',
        }}
        onChange={scannerResult => controls.updateSettings({scannerResult})}
      />
    </Section>
  );
}
