import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import {
  filtersAsText,
  paramsOfText,
  readFilters,
  withoutPastDays,
} from '@/helpers/rules/feedFilters';
import type { ParamsOf } from '@/types/addresses';
import type { FeedFilters } from '@/types/feed';
import { useToday } from './account';
import { useRememberedText } from './remembered';

/** An address with filters wins and is remembered. One without gets the remembered ones back. */
export function useFeedFilters(
  params: ParamsOf<'Feed'>,
): [FeedFilters | undefined, (filters: FeedFilters) => void] {
  const navigation = useNavigation();
  const [remembered, remember] = useRememberedText('feed filters');
  const today = useToday();
  const inAddress = filtersAsText(readFilters(params ?? {}));
  const asked = inAddress || remembered;
  const current = asked && filtersAsText(withoutPastDays(readFilters(paramsOfText(asked)), today));

  const show = useCallback(
    (text: string) => {
      remember(text);
      navigation.dispatch(CommonActions.replaceParams(paramsOfText(text)));
    },
    [navigation, remember],
  );
  useEffect(() => {
    if (!asked || current === undefined) return;
    if (current === inAddress) remember(current);
    else show(current);
  }, [asked, current, inAddress, remember, show]);

  return [
    useMemo(
      () => (current === undefined ? undefined : readFilters(paramsOfText(current))),
      [current],
    ),
    (filters) => show(filtersAsText(filters)),
  ];
}
