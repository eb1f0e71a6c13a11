import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useWork} from '@/entities/work/model/WorkContext';
import {buildReceiptList} from './receiptList';

export function useReceiptList(date: string) {
  const tables = useWork(
    useShallow(({receipts, stops, workOrders}) => ({
      receipts,
      stops,
      workOrders,
    })),
  );
  return useMemo(() => buildReceiptList(tables, date), [tables, date]);
}
