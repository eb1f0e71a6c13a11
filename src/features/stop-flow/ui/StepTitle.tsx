import {SplitRow, Text} from '@/shared/ui';

export function StepTitle({title, detail}: {title: string; detail?: string}) {
  return (
    <SplitRow>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      ) : null}
    </SplitRow>
  );
}
