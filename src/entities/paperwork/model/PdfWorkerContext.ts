import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {PdfWorker, PdfWorkerState} from './pdfWorker';

export const [PdfWorkerProvider, usePdfWorker] =
  createRequiredContext<PdfWorker>('PdfWorkerProvider');

export function usePdfWorkerState<Value>(
  selector: (state: PdfWorkerState) => Value,
): Value {
  return useStore(usePdfWorker().store, selector);
}
