import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';

import { Chip } from './Chip';

type Props = {
  rosterId: string;
  /** Receives the id that the tag will have if the user saves it, so that the caller can preselect it. */
  onOpen: (tagId: string) => void;
};

export function NewTagChip({ rosterId, onOpen }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { random } = useServices();

  function openTagSheet() {
    const tagId = random.createId();
    onOpen(tagId);
    navigation.navigate('TagSheet', { rosterId, tagId });
  }

  return <Chip role="button" icon="plus" label={t('tags.new')} onPress={openTagSheet} />;
}
