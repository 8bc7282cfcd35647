import Library from 'lucide-react-native/icons/library';
import { SearchButton } from '../../../flows/SearchButton';
import { useAppNavigation } from '../../../routes';
import { Button } from '../../../ui/Button';
import { TabHeader } from '../../../ui/headers';
import { useLayout } from '../../../ui/useLayout';

export function StudyHeader() {
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  return (
    <TabHeader
      title="Study"
      trailing={
        <>
          <Button
            label="Reference"
            icon={isNarrow ? undefined : Library}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('ReferenceIndex')}
          />
          <SearchButton />
        </>
      }
    />
  );
}
