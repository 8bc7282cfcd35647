import { SearchButton } from '../../flows/SearchButton';
import { useAppNavigation } from '../../routes';
import { BackHeader } from '../../ui/headers';

export function ReferenceHeader({ title = 'Reference' }: { title?: string }) {
  const navigation = useAppNavigation();
  return <BackHeader title={title} onBack={navigation.goBack} trailing={<SearchButton />} />;
}
