import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import type { ScrollView, TextInput } from 'react-native';
import { useAppNavigation } from '../../../routes';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Row, Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { SearchResults } from './SearchResults';
import { SearchLoading, SearchSuggestions } from './searchStates';
import { useSearchIndex } from './useSearchIndex';

const MAX_QUERY_LENGTH = 100;

export function SearchScreen() {
  const navigation = useAppNavigation();
  const searchIndex = useSearchIndex();
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function clearText() {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      avoidsKeyboard
      header={
        <Row gap={8}>
          <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
          <Stack isFlexible>
            <TextField
              ref={inputRef}
              role="searchbox"
              label="Search"
              placeholder="Search"
              value={text}
              onChangeText={setText}
              maxLength={MAX_QUERY_LENGTH}
              enterKeyHint="search"
              autoFocus
              isMonospace={false}
              leading={<Icon icon={Search} color="textSecondary" size={18} />}
            />
          </Stack>
          {text !== '' && <IconButton icon={X} label="Clear search" onPress={clearText} />}
        </Row>
      }
    >
      {query === '' && <SearchSuggestions onSelect={setText} />}
      {query !== '' &&
        (searchIndex ? (
          <SearchResults searchIndex={searchIndex} query={query} onChangeQuery={setText} />
        ) : (
          <SearchLoading />
        ))}
    </Screen>
  );
}
