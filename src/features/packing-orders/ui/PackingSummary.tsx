import {useNavigation} from '@react-navigation/native';
import {PaperworkPanel} from '@/entities/paperwork/ui/PaperworkPanel';
import {OpenReceiptButton} from '@/entities/piece/ui/OpenReceiptButton';
import {ReceiptLineList} from '@/entities/piece/ui/ReceiptLineList';
import type {PackingOrder} from '@/shared/api/types';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {Header, Screen, SummaryCard} from '@/shared/ui';
import {
  getDisplayedStatus,
  PACKING_STATUS_APPEARANCE,
} from './packingAppearance';
import {PackingFacts} from './PackingFacts';

export function PackingSummary({order}: {order: PackingOrder}) {
  const {t} = useTranslation('packing');
  const navigation = useNavigation();
  const {formatDay, formatTime} = useFormatter();
  const status = getDisplayedStatus(order);

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={order.number}
          subtitle={t('packingOrder')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={<OpenReceiptButton sourceId={order.id} />}>
      <ReceiptLineList sourceId={order.id}>
        <SummaryCard
          {...PACKING_STATUS_APPEARANCE[status]}
          title={t(`status.${status}`)}
          description={
            order.completed_at
              ? joinDetails(
                  formatDay(order.completed_at),
                  formatTime(order.completed_at),
                )
              : ''
          }
        />
        <PackingFacts
          packingOrderId={order.id}
          shortPackReason={order.short_pack_reason}
        />
        <PaperworkPanel targetType="packing_order" targetId={order.id} />
      </ReceiptLineList>
    </Screen>
  );
}
