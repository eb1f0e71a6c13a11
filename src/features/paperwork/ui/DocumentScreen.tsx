import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {EmptyState, Header, Screen} from '@/shared/ui';
import {findCurrentDocument} from '../model/findCurrentDocument';
import {DocumentDetails} from './DocumentDetails';

export function DocumentScreen({navigation, route}: ScreenProps<'Document'>) {
  const {t} = useTranslation('paperwork');
  const document = useWork(state =>
    findCurrentDocument(state, route.params.documentId),
  );

  if (document) {
    return <DocumentDetails document={document} />;
  }
  return (
    <Screen header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <EmptyState icon="file-hidden" title={t('document.goneTitle')} />
    </Screen>
  );
}
