import { StackActions, useNavigation } from '@react-navigation/native';
import type { PageName, ParamsOf } from '@/types/addresses';

/** Goes back to a page, or opens it in this one's place when a link led straight here. */
export function useReturnTo<Name extends PageName>(name: Name, params: ParamsOf<Name>): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo(name, params));
}
