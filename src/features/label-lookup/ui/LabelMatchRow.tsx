import {StyleSheet, View} from 'react-native';
import type {LabelMatch} from '@/entities/piece/model/findLabelMatches';
import {listStopPieces} from '@/entities/piece/model/stopPieces';
import {SeatBadge} from '@/entities/piece/ui/SeatBadge';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {StopKindTile} from '@/entities/stop/ui/StopKindTile';
import {StopStatusBadge} from '@/entities/stop/ui/StopStatusBadge';
import {useWork} from '@/entities/work/model/WorkContext';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {ListRow, Text} from '@/shared/ui';

interface LabelMatchRowProps {
  match: LabelMatch;
  onPress(): void;
}

export function LabelMatchRow({
  match: {stop, piece},
  onPress,
}: LabelMatchRowProps) {
  const {t} = useTranslation('stop');
  const workOrderNumber = useWork(
    state => state.workOrders.get(stop.work_order_id)?.number,
  );
  const seat = useWork(
    state =>
      listStopPieces(state, stop).find(
        stopPiece => stopPiece.piece.id === piece.id,
      )?.seat,
  );

  return (
    <ListRow
      hasChevron
      leading={<StopKindTile stop={stop} />}
      title={getStopTitle(stop)}
      onPress={onPress}>
      <Text variant="detail" color="textSecondary">
        {joinDetails(
          workOrderNumber,
          t('number', {seq: stop.seq}),
          t(`kind.${stop.kind}`),
        )}
      </Text>
      {piece.description ? (
        <Text variant="detail" color="textSecondary">
          {piece.description}
        </Text>
      ) : null}
      <View style={styles.badges}>
        {seat && <SeatBadge label={seat.label} />}
        <StopStatusBadge status={stop.status} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: 6,
  },
});
