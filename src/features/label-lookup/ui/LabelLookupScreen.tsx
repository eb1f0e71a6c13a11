import {useMemo, useState} from 'react';
import {findLabelMatches} from '@/entities/piece/model/findLabelMatches';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import type {ScanInput} from '@/entities/scan/model/scanEvent';
import {ScanPanel} from '@/entities/scan/ui/ScanPanel';
import {useScanFeedback} from '@/entities/scan/model/useScanFeedback';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState, Header, Screen, VirtualCardList} from '@/shared/ui';
import {LabelMatchRow} from './LabelMatchRow';

export function LabelLookupScreen({navigation}: ScreenProps<'LabelLookup'>) {
  const {t} = useTranslation('labelLookup');
  const work = useWork(state => state);
  const {feedback, showFeedback} = useScanFeedback();
  const [rawCode, setRawCode] = useState<string | null>(null);
  const matches = useMemo(
    () => (rawCode === null ? [] : findLabelMatches(work, rawCode)),
    [work, rawCode],
  );
  const emptyCause = rawCode === null ? 'idle' : 'noMatch';

  function lookUpLabel(input: ScanInput) {
    const code = normalizeBarcode(input.rawCode);
    const count = findLabelMatches(work, input.rawCode).length;
    setRawCode(input.rawCode);
    showFeedback(
      count > 0
        ? {result: 'accepted', code, message: t('found', {code, count})}
        : {result: 'unknown', code, message: t('unknown', {code})},
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('title')}
          subtitle={t('subtitle')}
          onBack={() => navigation.goBack()}
        />
      }>
      <VirtualCardList
        items={matches}
        getKey={({stop}) => stop.id}
        renderRow={match => (
          <LabelMatchRow
            match={match}
            onPress={() =>
              navigation.navigate('StopFlow', {stopId: match.stop.id})
            }
          />
        )}
        header={<ScanPanel feedback={feedback} onScan={lookUpLabel} />}
        footer={
          matches.length === 0 && (
            <EmptyState
              icon={
                rawCode === null
                  ? 'text-box-search-outline'
                  : 'package-variant-closed-remove'
              }
              title={t(`${emptyCause}.title`)}
              description={t(`${emptyCause}.description`)}
            />
          )
        }
      />
    </Screen>
  );
}
