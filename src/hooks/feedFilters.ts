import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { filtersAsText, paramsOfText, readFilters } from '@/helpers/rules/feedFilters';
import type { ParamsOf } from '@/types/addresses';
import type { FeedFilters } from '@/types/feed';
import { useRememberedText } from './remembered';

/** An address with filters wins and is remembered. One without gets the remembered ones back. */
export function useFeedFilters(
  params: ParamsOf<'Feed'>,
): [FeedFilters | undefined, (filters: FeedFilters) => void] {
  const navigation = useNavigation();
  const [remembered, remember] = useRememberedText('feed filters');
  const inAddress = filtersAsText(readFilters(params ?? {}));
  const current = inAddress || remembered;

  useEffect(() => {
    if (inAddress) remember(inAddress);
  }, [inAddress, remember]);

  useEffect(() => {
    if (!inAddress && remembered)
      navigation.dispatch(CommonActions.replaceParams(paramsOfText(remembered)));
  }, [inAddress, remembered, navigation]);

  return [
    useMemo(
      () => (current === undefined ? undefined : readFilters(paramsOfText(current))),
      [current],
    ),
    (filters) => {
      const text = filtersAsText(filters);
      remember(text);
      navigation.dispatch(CommonActions.replaceParams(paramsOfText(text)));
    },
  ];
}
