import type { ReactElement } from 'react';

import { IconButton } from '../IconButton';
import { Spinner } from '../states/Spinner';
import { Input, type InputProps } from './Input';
import { InputIcon } from './InputIcon';

interface SearchFieldProps extends Pick<
  InputProps,
  'autoFocus' | 'onSubmitEditing' | 'maxLength' | 'className'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label: "Search customers". */
  placeholder: string;
  isLoading?: boolean;
}

export function SearchField({ isLoading = false, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Input
      maxLength={100}
      {...inputProps}
      role="searchbox"
      accessibilityLabel={inputProps.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<InputIcon name="search-outline" />}
      trailing={
        inputProps.value !== '' && (
          <>
            {isLoading && <Spinner accessibilityLabel="Searching" />}
            <IconButton
              icon="close"
              accessibilityLabel="Clear search"
              onPress={() => inputProps.onChangeText('')}
            />
          </>
        )
      }
    />
  );
}
