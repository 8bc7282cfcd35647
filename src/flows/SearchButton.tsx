import Search from 'lucide-react-native/icons/search';
import { useAppNavigation } from '../routes';
import { IconButton } from '../ui/IconButton';

/** Returns to the search screen if the current stack already has one. */
export function SearchButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Search}
      label="Search"
      onPress={() => navigation.navigate('Search', undefined, { pop: true })}
    />
  );
}
