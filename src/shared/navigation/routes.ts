import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {TargetType} from '@/shared/api/types';

export type TabParams = {
  Manifest: undefined;
  PackingOrders: undefined;
  Receipts: undefined;
  Settings: undefined;
};

type TargetParams = {targetType: TargetType; targetId: string};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  WorkOrder: {workOrderId: string};
  LabelLookup: undefined;
  StopFlow: {stopId: string};
  PackingOrder: {packingOrderId: string};
  /** Signs `documentId`, or a generated piece list when it is absent. */
  Signature: TargetParams & {documentId?: string};
  /** The photo replaces `documentId` when it is present. */
  PhotoCapture: TargetParams & {documentId?: string};
  Document: {documentId: string};
  /** `id` is a document's or a receipt's. */
  PdfViewer: {id: string};
  SyncQueue: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParams {}
  }
}
