import Library from 'lucide-react-native/icons/library';
import { SearchButton } from '../../../flows/SearchButton';
import { useAppNavigation } from '../../../routes';
import { Button } from '../../../ui/Button';
import { TabHeader } from '../../../ui/headers';
import { IconButton } from '../../../ui/IconButton';
import { useLayout } from '../../../ui/useLayout';

export function StudyHeader() {
  const navigation = useAppNavigation();
  const { isNarrow, isNarrowWithLargeText } = useLayout();
  const openReference = () => navigation.navigate('ReferenceIndex');
  return (
    <TabHeader
      title="Study"
      trailing={
        <>
          {isNarrowWithLargeText ? (
            <IconButton icon={Library} label="Reference" tone="primary" onPress={openReference} />
          ) : (
            <Button
              label="Reference"
              icon={isNarrow ? undefined : Library}
              variant="secondary"
              isSmall
              onPress={openReference}
            />
          )}
          <SearchButton />
        </>
      }
    />
  );
}
