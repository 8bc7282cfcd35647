import { useAppNavigation } from '../../routes';
import { BackHeader } from '../../ui/headers';

export function ReferenceHeader() {
  const navigation = useAppNavigation();
  return <BackHeader title="Reference" onBack={navigation.goBack} />;
}
