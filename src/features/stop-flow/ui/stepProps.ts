import type {ReactNode} from 'react';
import type {StopFlow} from '../model/useStopFlow';

export interface StepProps {
  flow: StopFlow;
  header: ReactNode;
}
