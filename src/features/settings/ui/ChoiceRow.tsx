import {useState} from 'react';
import {View} from 'react-native';
import {
  CardList,
  Icon,
  type IconName,
  IconTile,
  ListRow,
  Sheet,
  Text,
} from '@/shared/ui';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** A setting that opens a sheet of its values. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        hasChevron
        leading={<IconTile icon={icon} />}
        title={title}
        trailing={<Text color="textSecondary">{getLabel(selectedValue)}</Text>}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        icon={icon}
        title={title}
        onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          <CardList>
            {values.map(value => (
              <ListRow
                key={value}
                role="radio"
                aria-checked={value === selectedValue}
                leading={
                  <Icon
                    name={
                      value === selectedValue
                        ? 'radiobox-marked'
                        : 'radiobox-blank'
                    }
                    color="text"
                  />
                }
                title={getLabel(value)}
                onPress={() => selectValue(value)}
              />
            ))}
          </CardList>
        </View>
      </Sheet>
    </>
  );
}
