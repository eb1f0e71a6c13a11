import {View} from 'react-native';
import type {StopOutcome} from '@/entities/stop/model/closeStop';
import {STOP_STATUS_APPEARANCE} from '@/entities/stop/ui/stopAppearance';
import {useTranslation} from '@/shared/i18n';
import {createStyles, radii, spacing} from '@/shared/theme';
import {Icon, IconTile, Text, Touchable} from '@/shared/ui';

interface OutcomeOptionProps {
  status: StopOutcome['status'];
  detail: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress(): void;
}

export function OutcomeOption({
  status,
  detail,
  isSelected,
  isLocked = false,
  onPress,
}: OutcomeOptionProps) {
  const {t} = useTranslation('stop');
  const styles = useStyles();
  const {icon, tone} = STOP_STATUS_APPEARANCE[status];
  const radioIcon = isSelected ? 'radiobox-marked' : 'radiobox-blank';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={() => onPress()}
      style={[
        styles.option,
        isSelected && styles.selected,
        isLocked && styles.locked,
      ]}>
      <IconTile icon={icon} tone={isLocked ? 'neutral' : tone} />
      <View style={styles.texts}>
        <Text variant="cardTitle" color={isLocked ? 'neutral' : 'text'}>
          {t(`status.${status}`)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Icon
        name={isLocked ? 'lock-outline' : radioIcon}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  locked: {backgroundColor: colors.neutralTint},
  texts: {flex: 1},
}));
